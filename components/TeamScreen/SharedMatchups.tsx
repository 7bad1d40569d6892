import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTypeName } from '@/catalog/names';
import { TypeGroupCard } from '@/components/TeamScreen/TypeGroupCard';
import { AppText } from '@/components/ui/AppText';
import { isSharedResistance, isSharedWeakness, type TeamMatchup } from '@/domain/teamAnalysis';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';

export function SharedMatchups({ matchups }: { matchups: TeamMatchup[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const weaknesses = matchups.filter(isSharedWeakness);
  const resistances = matchups.filter(isSharedResistance);
  const weaknessNames = weaknesses.map(({ attackingType }) => getTypeName(attackingType, language)).join(', ');
  useAnnouncement(
    weaknesses.length > 0
      ? `${t('collection.team.sharedWeaknesses')}: ${weaknessNames}`
      : t('collection.team.noSharedWeaknesses'),
  );
  return (
    <>
      {weaknesses.length > 0 ? (
        <TypeGroupCard
          testID="shared-weaknesses"
          tone="danger"
          icon="alert"
          title={t('collection.team.sharedWeaknesses')}
          matchups={weaknesses}
        />
      ) : (
        <TypeGroupCard tone="success" icon="check-circle" title={t('collection.team.noSharedWeaknesses')} matchups={[]}>
          <AppText variant="caption" color={colors.textMuted}>
            {t('collection.team.noSharedWeaknessesMessage')}
          </AppText>
        </TypeGroupCard>
      )}
      {resistances.length > 0 && (
        <TypeGroupCard
          testID="shared-resistances"
          tone="success"
          icon="shield-check"
          title={t('collection.team.sharedResistances')}
          matchups={resistances}
        />
      )}
    </>
  );
}
