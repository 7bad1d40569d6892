import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedSetting } from '@/components/SettingsScreen/SegmentedSetting';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ToggleSwitch } from '@/components/ui/ToggleSwitch';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { openPlusScreen, useHasPlus } from '@/hooks/usePlus';
import { useSpeech } from '@/hooks/useSpeech';
import { selectActiveVoice } from '@/redux/settings/selectors';
import { selectSettings, settingsChanged } from '@/redux/settings/slice';
import { spacing } from '@/theme/metrics';
import { FREE_VOICE, VOICES, type Voice } from '@/types/settings';
import { showToast } from '@/utils/showToast';

export function VoiceCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const activeVoice = useAppSelector(selectActiveVoice);
  const { readAloud } = useAppSelector(selectSettings);
  const { speak } = useSpeech();

  function handleVoiceSelect(voice: Voice): void {
    speak((language) => [t('plus.voiceSample', { lng: language })], voice);
    // Without Plus nothing is stored, so that a choice made before a refund returns with the purchase.
    if (hasPlus) dispatch(settingsChanged({ voice }));
    else if (voice !== FREE_VOICE)
      showToast('info', t('plus.voiceLocked'), { label: t('plus.see'), onPress: openPlusScreen });
  }

  return (
    <Card style={styles.card}>
      <SegmentedSetting
        label={t('plus.voice')}
        segments={VOICES.map((value) => ({
          value,
          label: t(`plus.voices.${value}`),
          isLocked: !hasPlus && value !== FREE_VOICE,
        }))}
        selectedValue={activeVoice}
        onSelect={handleVoiceSelect}
      />
      <ListRow
        icon="volume-high"
        title={t('settings.readAloud')}
        trailing={
          <ToggleSwitch
            accessibilityLabel={t('settings.readAloud')}
            isOn={readAloud}
            onChange={(isOn) => dispatch(settingsChanged({ readAloud: isOn }))}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
});
