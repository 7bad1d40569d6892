import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EvolutionBranch } from '@/components/DataScreen/EvolutionBranch';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { buildEvolutions } from '@/domain/dataTabs';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';

export function EvolutionsTab(): ReactElement {
  const { t } = useTranslation();
  const firstStage = buildEvolutions(useCurrentCreature(), useLanguage(), t);
  return (
    <SheetScrollView key={firstStage.creatureId}>
      {firstStage.children.length > 0 ? (
        <EvolutionBranch stage={firstStage} />
      ) : (
        <EmptyState
          picture="check-decagram"
          title={t('data.evolutions.noneTitle', { name: firstStage.name })}
          message={t('data.evolutions.noneMessage')}
        />
      )}
    </SheetScrollView>
  );
}
