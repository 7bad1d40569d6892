import type { UserDatabase } from '@/db/userDatabase';
import type { Billing } from '@/services/billing';
import type { FoldSensor } from '@/services/foldSensor';
import type { FontScale } from '@/services/fontScale';
import type { FrameSource } from '@/services/frameSource';
import type { Recognizer } from '@/services/recognizer';
import type { ScreenReader } from '@/services/screenReader';
import type { Speaker } from '@/services/speaker';
import type { SyncApi } from '@/services/syncApi';
import type { TokenStore } from '@/services/tokenStore';

/** Every device capability that the app uses. The entry point decides which implementations it gets. */
export interface Services {
  billing: Billing;
  database: UserDatabase;
  foldSensor: FoldSensor;
  fontScale: FontScale;
  frameSource: FrameSource;
  recognizer: Recognizer;
  screenReader: ScreenReader;
  speaker: Speaker;
  syncApi: SyncApi;
  tokenStore: TokenStore;
}
