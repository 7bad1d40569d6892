import type { Billing } from '@/services/billing';
import type { FoldSensor } from '@/services/foldSensor';
import type { ScreenReader } from '@/services/screenReader';
import type { Speaker } from '@/services/speaker';

/** Every device capability that the app uses. The entry point decides which implementations it gets. */
export interface Services {
  billing: Billing;
  foldSensor: FoldSensor;
  screenReader: ScreenReader;
  speaker: Speaker;
}
