import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCreature } from '@/catalog/creatures';
import { Icon } from '@/components/ui/Icon';
import { Key } from '@/components/ui/Key';
import { useLanguage } from '@/hooks/useSettings';
import { colors, keyColors, type KeyTone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import type { IconName } from '@/types/icon';

export type ChoiceStatus = 'open' | 'spoken' | 'correct' | 'wrong' | 'unselected';

export type ChoiceSize = 'halfWidth' | 'regular' | 'large';

interface ChoiceKeyProps {
  creatureId: number;
  status: ChoiceStatus;
  size: ChoiceSize;
  onPress: () => void;
}

const STATUS_STYLES: Record<ChoiceStatus, { tone: KeyTone; badgeIcon?: IconName }> = {
  open: { tone: 'light' },
  spoken: { tone: 'primary', badgeIcon: 'volume-high' },
  correct: { tone: 'success', badgeIcon: 'check-bold' },
  wrong: { tone: 'danger', badgeIcon: 'close-thick' },
  unselected: { tone: 'dark' },
};

const TEXT_VARIANTS: Record<ChoiceSize, TextVariant> = { halfWidth: 'label', regular: 'heading', large: 'headline' };

export function ChoiceKey({ creatureId, status, size, onPress }: ChoiceKeyProps): ReactElement {
  const { t } = useTranslation();
  const name = getCreature(creatureId).names[useLanguage()];
  const { tone, badgeIcon } = STATUS_STYLES[status];
  const isHalfWidth = size === 'halfWidth';
  const isMarked = status === 'correct' || status === 'wrong';

  return (
    <View style={[styles.cell, isHalfWidth && styles.halfCell]}>
      <Key
        testID={status === 'spoken' ? 'spoken-choice' : 'choice'}
        tone={tone}
        text={name}
        textVariant={TEXT_VARIANTS[size]}
        accessibilityLabel={isMarked ? t(`games.${status}Choice`, { name }) : name}
        disabled={isMarked || status === 'unselected'}
        onPress={onPress}
        style={[styles.key, isMarked && styles.markedKey]}
      />
      {badgeIcon && (
        <View
          style={[
            styles.badge,
            isHalfWidth ? styles.cornerBadge : styles.leadingBadge,
            { backgroundColor: keyColors[tone].edge },
          ]}
        >
          <Icon name={badgeIcon} size={16} color={colors.textInverse} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: 50, maxHeight: 140, justifyContent: 'center' },
  halfCell: { flexBasis: '40%', minHeight: 54 },
  key: { flexGrow: 1 },
  markedKey: { opacity: 1 },
  badge: {
    position: 'absolute',
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  leadingBadge: { left: spacing.md, transform: [{ translateY: -2 }] },
  cornerBadge: { top: -spacing.md, left: 0 },
});
