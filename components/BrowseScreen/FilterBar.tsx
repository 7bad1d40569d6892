import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrowseFilters } from '@/catalog/browse';
import { getRegionName, getTypeName } from '@/catalog/names';
import { FilterMenu } from '@/components/BrowseScreen/FilterMenu';
import { AppText } from '@/components/ui/AppText';
import { formatNumber } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { typeStyles } from '@/theme/typeStyles';
import { CREATURE_TYPES, REGIONS } from '@/types/creature';

interface FilterBarProps {
  filters: BrowseFilters;
  resultCount: number;
  onChange: (changes: Partial<BrowseFilters>) => void;
}

export function FilterBar({ filters, resultCount, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const countText = t('browse.count', { count: resultCount, formattedCount: formatNumber(resultCount, language) });
  useAnnouncement(countText);
  return (
    <View style={styles.bar}>
      <FilterMenu
        title={t('browse.type')}
        allLabel={t('browse.allTypes')}
        options={CREATURE_TYPES.map((value) => ({ value, label: getTypeName(value, language), ...typeStyles[value] }))}
        selectedValue={filters.type}
        onSelect={(type) => onChange({ type })}
      />
      <FilterMenu
        title={t('browse.region')}
        allLabel={t('browse.allRegions')}
        options={REGIONS.map((value) => ({ value, label: getRegionName(value, language) }))}
        selectedValue={filters.region}
        onSelect={(region) => onChange({ region })}
      />
      <AppText variant="caption" color={colors.textSecondary} align="right" style={styles.count}>
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  count: { flex: 1 },
});
