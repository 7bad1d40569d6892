import { randomUUID } from 'node:crypto';
import type { Session } from '../../src/accounts/sessions.ts';
import type { PullResponse, SyncRecords } from '../../src/sync/records.ts';
import { NO_RECORDS } from './records.ts';

type HeaderValues = Record<string, string>;

async function requireStatus(request: Promise<Response>, expectedStatus: number): Promise<Response> {
  const response = await request;
  if (response.status === expectedStatus) return response;
  throw new Error(`Expected status ${expectedStatus}, received ${response.status}: ${await response.text()}`);
}

/** The `request…` functions return the raw response; the others throw unless the request succeeds. */
export function createApiClient(port: number) {
  const baseUrl = `http://127.0.0.1:${port}`;

  function requestPost(path: string, body: unknown, headers: HeaderValues) {
    return fetch(`${baseUrl}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  function requestSession(body: unknown, headers: HeaderValues = {}) {
    return requestPost('/auth/session', body, headers);
  }

  function useToken(token: string) {
    const headers = { Authorization: `Bearer ${token}` };
    const requestPush = (body: unknown) => requestPost('/sync', body, headers);
    const requestPull = (since?: string) =>
      fetch(`${baseUrl}/sync?${new URLSearchParams(since === undefined ? {} : { since })}`, { headers });
    return {
      headers,
      requestPush,
      requestPull,
      push: (records: Partial<SyncRecords>) => requireStatus(requestPush({ ...NO_RECORDS, ...records }), 204),
      pull: async (since?: string) => (await (await requireStatus(requestPull(since), 200)).json()) as PullResponse,
    };
  }

  async function signIn(receipt = `dev-${randomUUID()}`) {
    const response = await requireStatus(requestSession({ store: 'apple', receipt }), 200);
    const session = (await response.json()) as Session;
    return { ...session, ...useToken(session.token) };
  }

  return { baseUrl, requestSession, requestHealth: () => fetch(`${baseUrl}/health`), useToken, signIn };
}
