import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCreature } from '@/catalog/creatures';
import { getEarlierStageIds } from '@/catalog/evolutions';
import { LocationList } from '@/components/DataScreen/LocationList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { buildLocations } from '@/domain/dataTabs';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';
import { entrySelected } from '@/redux/dex/slice';

/** The current creature's encounters, or without any, the earlier stage to evolve. */
export function CreatureLocations(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const creature = useCurrentCreature();
  const games = useMemo(() => buildLocations(creature, language, t), [creature, language, t]);
  if (games.length > 0) return <LocationList key={creature.id} games={games} />;

  const [earlierStage] = getEarlierStageIds(creature.id).map(getCreature);
  const name = earlierStage?.names[language];
  return (
    <SheetScrollView>
      <EmptyState
        picture="map-search"
        title={t('data.locations.noneTitle')}
        message={earlierStage ? t('data.locations.evolveHint', { name }) : t('data.locations.coverage')}
        action={
          earlierStage && {
            text: t('data.locations.openEarlierStage', { name }),
            onPress: () => dispatch(entrySelected(earlierStage.id)),
          }
        }
      />
    </SheetScrollView>
  );
}
