import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { CREATURE_COUNT } from '@/catalog/creatures';
import { ProgressSummary } from '@/components/ui/ProgressSummary';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDistinctCaughtCount } from '@/redux/collection/selectors';
import { selectTrophies } from '@/redux/collection/slice';

export function TrackerTotal({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const caughtCount = useAppSelector(selectDistinctCaughtCount);
  const trophyCount = useAppSelector(selectTrophies).length;
  const isFirstUse = caughtCount === 0 && trophyCount === 0;
  const captionParts = [t(isFirstUse ? 'collection.tracker.firstUse' : 'collection.tracker.caughtAnywhere')];
  if (trophyCount > 0) captionParts.push(t('collection.tracker.trophyCount', { count: trophyCount }));
  return (
    <ProgressSummary
      amount={caughtCount}
      total={CREATURE_COUNT}
      caption={captionParts.join('\u00A0· ')}
      icon="check-bold"
      style={style}
    />
  );
}
