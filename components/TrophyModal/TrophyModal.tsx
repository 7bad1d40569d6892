import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BadgeStage } from '@/components/TrophyModal/BadgeStage';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import type { RegionalDex } from '@/types/creature';

interface TrophyModalProps {
  dex: RegionalDex;
  caption?: string;
  action: { text: string; onPress: () => void };
  closeText: string;
  onClose: () => void;
}

const HALF_WIDTH = 340;

/** A badge above its text, or beside it on a wide screen. */
export function TrophyModal({ dex, caption, action, closeText, onClose }: TrophyModalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { isSideBySide } = useDeviceLayout();
  const title = t('collection.trophies.completeTitle', { name: dex.name[language] });
  useAnnouncement(title);
  const padding = {
    paddingVertical: Math.max(insets.top, insets.bottom) + spacing.md,
    paddingHorizontal: Math.max(insets.left, insets.right) + spacing.xl,
  };

  return (
    <AppModal accessibilityLabel={title} onClose={onClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.content, padding]}>
        <View style={[styles.card, isSideBySide && styles.wideCard]}>
          <BadgeStage dexId={dex.id} style={isSideBySide && styles.half} />
          <View style={isSideBySide && styles.half}>
            <View style={styles.details}>
              <AppText variant="headline" role="heading" align="center">
                {title}
              </AppText>
              <AppText color={colors.textSecondary} align="center">
                {t('collection.trophies.completeMessage', { total: dex.entries.length, game: dex.gameName[language] })}
              </AppText>
              {caption !== undefined && (
                <AppText variant="smallLabel" color={colors.success} align="center">
                  {caption}
                </AppText>
              )}
              <ActionButton text={action.text} onPress={action.onPress} style={styles.action} />
              <TextButton text={closeText} onPress={onClose} />
            </View>
          </View>
        </View>
      </ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: HALF_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  wideCard: { maxWidth: 2 * HALF_WIDTH, flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  details: { gap: spacing.xs, padding: spacing.xl - spacing.xs, paddingBottom: spacing.md },
  action: { marginTop: spacing.md },
});
