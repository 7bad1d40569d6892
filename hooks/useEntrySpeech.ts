import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCurrentCreature, useLanguage } from '@/hooks/useSettings';
import { useSpeech } from '@/hooks/useSpeech';
import { getEntryUtterances } from '@/i18n/entryScript';
import { readRequested, readStarted, selectIsReadPending } from '@/redux/dex/slice';

/** Reads the current entry when the Dex opens, and on each later request while it has focus. */
export function useEntrySpeech(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isReadPending = useAppSelector(selectIsReadPending);
  const { id, names } = useCurrentCreature();
  const name = names[useLanguage()];
  const { speakAutomatically } = useSpeech();

  useEffect(() => {
    dispatch(readRequested());
  }, [dispatch]);

  useEffect(() => {
    if (!isFocused || !isReadPending) return;
    dispatch(readStarted());
    AccessibilityInfo.announceForAccessibility(t('dex.entryLabel', { number: id, name }));
    speakAutomatically((language) => getEntryUtterances(id, language));
  }, [dispatch, id, isFocused, isReadPending, name, speakAutomatically]);
}
