import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { pullResponseSchema, sessionSchema } from '@/axios/schemas';
import { SyncError, type SyncApi } from '@/services/syncApi';

export const SYNC_TIMEOUT_MS = 10_000;

function createAuthorization(token: string): AxiosRequestConfig['headers'] {
  return { Authorization: `Bearer ${token}` };
}

/** `http` supplies the server's address as its `baseURL`. */
export function createSyncClient(http: AxiosInstance): SyncApi {
  /** Checks the exact status and the body, so that a captive portal's 200 never counts as an accepted push. */
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    expectedStatus: number,
    bodySchema: v.GenericSchema<Body>,
  ): Promise<Body> {
    if (!http.defaults.baseURL) throw new SyncError('refused');
    // On Android, axios reports its own timeout as a network error.
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), SYNC_TIMEOUT_MS);
    const { status, data } = await http
      .request<unknown>({ ...config, signal: abortController.signal, validateStatus: null })
      .catch(() => {
        throw new SyncError(abortController.signal.aborted ? 'timeout' : 'offline');
      })
      .finally(() => clearTimeout(timer));

    if (status === 401) throw new SyncError('unauthorized');
    const body = v.safeParse(bodySchema, data, { abortEarly: true });
    if (status !== expectedStatus || !body.success) throw new SyncError('refused');
    return body.output;
  }

  return {
    createSession: (receipt) =>
      sendRequest({ method: 'POST', url: '/auth/session', data: receipt }, 200, sessionSchema),
    async pushRecords(token, records) {
      const headers = createAuthorization(token);
      await sendRequest({ method: 'POST', url: '/sync', headers, data: records }, 204, v.unknown());
    },
    pullRecords(token, since) {
      const headers = createAuthorization(token);
      return sendRequest({ method: 'GET', url: '/sync', headers, params: { since } }, 200, pullResponseSchema);
    },
  };
}
