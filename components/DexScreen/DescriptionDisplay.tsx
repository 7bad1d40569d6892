import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getEntryText } from '@/catalog/entryText';
import { getOriginText } from '@/catalog/names';
import { Description } from '@/components/DexScreen/Description';
import { AppText } from '@/components/ui/AppText';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { openDataScreen } from '@/hooks/useNavigationActions';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';
import { displayColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

/** The footer's touch target extends over the end of the text, which has the same action. */
const FOOTER_OVERLAP = 16;

/** The content of the green display: the entry text above its origin. Both open the data screen. */
export function DescriptionDisplay({ isLarge }: { isLarge: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const creature = useDeferredValue(useCurrentCreature());
  const originText = getOriginText(creature, language);
  return (
    <>
      <Description
        key={`${creature.id}:${language}`}
        text={getEntryText(creature.id, language)}
        language={language}
        isLarge={isLarge}
        onPress={openDataScreen}
      />
      <HapticPressable
        accessibilityLabel={`${originText}. ${t('dex.data')}`}
        onPress={openDataScreen}
        style={styles.footer}
      >
        <AppText variant="displayCaption" color={displayColors.accent} numberOfLines={2} style={styles.origin}>
          {originText}
        </AppText>
        <AppText variant="displayCaption" color={displayColors.accent}>
          {t('dex.data')}
        </AppText>
        <Icon name="chevron-right" size={16} color={displayColors.accent} />
      </HapticPressable>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -FOOTER_OVERLAP,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingTop: FOOTER_OVERLAP + 2,
    paddingBottom: 2,
  },
  origin: { flex: 1, marginRight: spacing.sm, lineHeight: 13, letterSpacing: -0.5 },
});
