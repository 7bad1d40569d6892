import { create } from 'axios';
import Constants from 'expo-constants';

import { createSyncClient } from '@/axios/syncClient';
import { createMemoryServer, type MemoryServer } from '@/dev/sync/memoryServer';
import type { SyncApi } from '@/services/syncApi';

const DEV_SERVER_PORT = 3000;

export const SYNC_TARGETS = ['server', 'memory'] as const;

export interface DevSyncApi extends SyncApi {
  /** `server` is the development server at `serverUrl`. */
  target: (typeof SYNC_TARGETS)[number];
  serverUrl: string;
  readonly memoryServer: MemoryServer;
}

/** The development server runs on the machine that serves the bundle, so a phone finds it at that machine's address. */
export function getDevServerUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  const pageHost = typeof location === 'undefined' ? 'localhost' : location.hostname;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost ?? pageHost}:${DEV_SERVER_PORT}`;
}

export function createDevSyncApi(): DevSyncApi {
  const getClient = (): SyncApi =>
    createSyncClient(syncApi.target === 'memory' ? syncApi.memoryServer.http : create({ baseURL: syncApi.serverUrl }));

  const syncApi: DevSyncApi = {
    target: 'server',
    serverUrl: getDevServerUrl(),
    memoryServer: createMemoryServer(),
    createSession: (receipt) => getClient().createSession(receipt),
    pushRecords: (token, records) => getClient().pushRecords(token, records),
    pullRecords: (token, since) => getClient().pullRecords(token, since),
  };
  return syncApi;
}
