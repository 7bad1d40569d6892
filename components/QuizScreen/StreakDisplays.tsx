import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreDisplay } from '@/components/ui/ScoreDisplay';
import { isRecordStreak, type QuizStreaks } from '@/domain/quiz';
import { spacing } from '@/theme/metrics';

export function StreakDisplays({ streaks }: { streaks: QuizStreaks }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ScoreDisplay icon="fire" label={t('games.streak')} value={streaks.currentStreak} />
      <ScoreDisplay
        icon="trophy"
        label={t('games.best')}
        value={streaks.bestStreak}
        isRecord={isRecordStreak(streaks)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm - 2 },
});
