import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { getEntryText } from '@/catalog/entryText';
import { ClueHeading } from '@/components/CluesScreen/ClueHeading';
import { ClueValue } from '@/components/CluesScreen/ClueValue';
import { Description } from '@/components/DexScreen/Description';
import { AppText } from '@/components/ui/AppText';
import { Display } from '@/components/ui/Display';
import { CLUE_KINDS, type ClueKind, type ClueRound } from '@/domain/clueRound';
import { useAppSelector } from '@/hooks/useAppStore';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useLanguage } from '@/hooks/useSettings';
import { getMaskedEntryText, getSpokenClue } from '@/i18n/gameScripts';
import { selectUnits } from '@/redux/settings/slice';
import { displayColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const LINE_KINDS = CLUE_KINDS.filter((kind) => kind !== 'entry');
const MIN_LARGE_HEIGHT = 440;
const LINE_HEIGHT_RATIO = 0.125;

/** The four clues. Only the entry text scrolls. An ended round shows them all, unmasked, with the used ones lit. */
export function ClueDisplay({ round, onRepeat }: { round: ClueRound; onRepeat: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const units = useAppSelector(selectUnits);
  const [{ height }, handleLayout] = useMeasuredSize();
  const { creatureId, clueCount, verdict } = round;
  const isLarge = height >= MIN_LARGE_HEIGHT;
  const entryText = verdict ? getEntryText(creatureId, language) : getMaskedEntryText(creatureId, language);

  const isUsed = (kind: ClueKind): boolean => CLUE_KINDS.indexOf(kind) < clueCount;
  const isShown = (kind: ClueKind): boolean => isUsed(kind) || verdict !== null;

  function getLabel(kind: ClueKind): string {
    const clueValue = kind === 'entry' && verdict ? entryText : getSpokenClue(creatureId, kind, units, language);
    return t('games.clueLabel', {
      number: CLUE_KINDS.indexOf(kind) + 1,
      kind: t(`games.clueKinds.${kind}`),
      value: isShown(kind) ? clueValue : t('games.clueHidden'),
    });
  }

  return (
    <Display onLayout={handleLayout} style={styles.display}>
      <View style={styles.entryHeading}>
        <ClueHeading kind="entry" isLit={isUsed('entry')} />
      </View>
      <View style={styles.entry}>
        {isShown('entry') ? (
          <Description
            text={entryText}
            language={language}
            isLarge={isLarge}
            accessibilityLabel={getLabel('entry')}
            accessibilityHint={t('games.repeatHint')}
            onPress={onRepeat}
          />
        ) : (
          <AppText variant={isLarge ? 'heading' : 'body'} color={displayColors.unspoken} style={styles.prompt}>
            {t('games.cluePrompt')}
          </AppText>
        )}
      </View>
      {LINE_KINDS.map((kind) => (
        <View
          key={kind}
          accessible
          role="group"
          accessibilityLabel={getLabel(kind)}
          style={[styles.line, { minHeight: height * LINE_HEIGHT_RATIO }]}
        >
          <ClueHeading kind={kind} isLit={isUsed(kind)} />
          {isShown(kind) ? (
            <ClueValue creature={getCreature(creatureId)} kind={kind} isLarge={isLarge} />
          ) : (
            <AppText variant="heading" color={displayColors.unspoken}>
              · · ·
            </AppText>
          )}
        </View>
      ))}
    </Display>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, paddingBottom: 2 },
  entryHeading: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  entry: { flex: 1, overflow: 'hidden', marginBottom: spacing.xs },
  prompt: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: displayColors.unlit,
  },
});
