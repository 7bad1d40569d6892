import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { CreatureTile } from '@/components/ui/CreatureTile';
import { Icon } from '@/components/ui/Icon';
import { Sprite } from '@/components/ui/Sprite';
import { formatRegionalNumber } from '@/domain/dexEntries';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsCaught } from '@/hooks/useIsCaught';
import { useOpenEntryOnLongPress } from '@/hooks/useOpenEntryOnLongPress';
import { useLanguage } from '@/hooks/useSettings';
import { toggleCatch } from '@/redux/collection/thunks';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import type { RegionalDexEntry } from '@/types/creature';
import type { EnqueueTask } from '@/utils/frameQueue';

interface CatchCellProps {
  dexId: number;
  entry: RegionalDexEntry;
  enqueueUpdate: EnqueueTask;
}

export const CatchCell = memo(function CatchCell({
  dexId,
  entry: { number, creatureId },
  enqueueUpdate,
}: CatchCellProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const longPressProps = useOpenEntryOnLongPress(creatureId);
  const isCaught = useIsCaught(dexId, creatureId, enqueueUpdate);
  const creature = getCreature(creatureId);

  return (
    <CreatureTile
      creature={creature}
      numberText={formatRegionalNumber(number)}
      role="checkbox"
      aria-checked={isCaught}
      accessibilityLabel={t('dex.entryLabel', { number, name: creature.names[language] })}
      onPress={() => void dispatch(toggleCatch(dexId, creatureId))}
      style={[styles.cell, !isCaught && styles.missingCell]}
      {...longPressProps}
    >
      <View collapsable={false} style={!isCaught && styles.missingSprite}>
        <Sprite creatureId={creatureId} size={56} />
      </View>
      {isCaught && (
        <View style={styles.check}>
          <Icon name="check-circle" size={19} color={colors.success} />
        </View>
      )}
    </CreatureTile>
  );
});

const styles = StyleSheet.create({
  cell: { margin: spacing.xs, paddingHorizontal: 0, borderWidth: 1, borderColor: colors.transparent },
  missingCell: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.surface },
  // iOS ignores the grayscale filter, so opacity must tell the states apart by itself.
  missingSprite: { opacity: 0.42, filter: 'grayscale(1)' },
  check: { position: 'absolute', top: spacing.xs + 1, right: spacing.xs + 1 },
});
