import { create } from 'axios';

import { createMemoryServer } from '@/dev/sync/memoryServer';
import { startRealServer } from '@/test/sync/support/realServer';

// A test file that imports this one needs the Node environment, in which axios can open sockets.

async function startMemoryBackend() {
  // A device's skewed clock must not move the server's.
  const startTime = Date.now();
  return { ...createMemoryServer(() => startTime), stop: async () => undefined };
}

async function startRealBackend() {
  const server = await startRealServer();
  return { ...server, http: create({ baseURL: server.url, proxy: false }) };
}

export const BACKENDS = [
  { name: 'the in-memory server', startBackend: startMemoryBackend },
  { name: 'the real server', startBackend: startRealBackend },
];
