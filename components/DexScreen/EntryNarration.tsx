import { useEntrySpeech } from '@/hooks/useEntrySpeech';

/** Holds the subscriptions of automatic reading, so that they re-render nothing visible. */
export function EntryNarration(): null {
  useEntrySpeech();
  return null;
}
