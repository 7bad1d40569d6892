import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedSetting } from '@/components/SettingsScreen/SegmentedSetting';
import { Card } from '@/components/ui/Card';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSettings, settingsChanged } from '@/redux/settings/slice';
import { spacing } from '@/theme/metrics';
import { LANGUAGES, type LocalizedText } from '@/types/creature';
import { UNIT_SYSTEMS } from '@/types/settings';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: LocalizedText = { en: 'English', es: 'Español', it: 'Italiano' };

export function LocaleCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Card style={styles.card}>
      <SegmentedSetting
        label={t('settings.language')}
        segments={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        selectedValue={settings.lang}
        onSelect={(lang) => dispatch(settingsChanged({ lang }))}
      />
      <SegmentedSetting
        label={t('settings.units')}
        segments={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.${value}`) }))}
        selectedValue={settings.units}
        onSelect={(units) => dispatch(settingsChanged({ units }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
