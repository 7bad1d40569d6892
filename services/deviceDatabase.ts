import { openDatabaseAsync } from 'expo-sqlite';

import { createUserDatabase, type UserDatabase } from '@/db/userDatabase';

const DATABASE_NAME = 'chatterdex.db';

export function createDeviceDatabase(): UserDatabase {
  return createUserDatabase(() => openDatabaseAsync(DATABASE_NAME));
}
