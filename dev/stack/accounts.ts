import axios, { type AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/api/client';
import type {
  Entity,
  RecordsByEntity,
  Schemas,
  User,
} from '../../src/domain/records';
import { readLatestMail } from './mailbox';
import type { RunningServer } from './server';
import { waitUntil } from './waitUntil';

const PUSH_BATCH_SIZE = 500;

export type ServerAddress = Pick<RunningServer, 'url' | 'mailboxDirectory'>;

export interface Account {
  token: string;
  user: User;
  api: ApiClient;
}

export type EntityRecord = {
  [E in Entity]: [E, Partial<RecordsByEntity[E]> & { id: string }];
}[Entity];

export function createNodeApiClient(
  baseUrl: string,
  token: string | null,
  adapter: AxiosAdapter = axios.getAdapter('http'),
): ApiClient {
  return createApiClient({
    baseUrl,
    adapter,
    getToken: () => token,
    onUnauthorized() {},
  });
}

/** Runs `requestCode`, and returns the code in the mail that it causes. */
export async function receiveCode(
  server: ServerAddress,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousMail = await readLatestMail(server.mailboxDirectory, email);
  await requestCode();
  return waitUntil(`a code for ${email}`, async () => {
    const mail = await readLatestMail(server.mailboxDirectory, email);
    return mail?.path === previousMail?.path
      ? undefined
      : mail?.text.match(/\b\d{8}\b/)?.[0];
  });
}

export async function signIn(
  server: ServerAddress,
  email: string,
): Promise<Account> {
  const api = createNodeApiClient(server.url, null);
  const code = await receiveCode(server, email, () =>
    api.post('/auth/code', { body: { email } }),
  );
  const { token, user } = await api.post('/auth/verify', {
    body: { email, code },
  });
  return { token, user, api: createNodeApiClient(server.url, token) };
}

/** Signs up a solo user who has finished onboarding. */
export async function createAccount(
  server: ServerAddress,
  {
    email = `${randomUUID().slice(0, 8)}@curbnote.example`,
    ...profile
  }: Schemas['UserUpdate'] & { email?: string } = {},
): Promise<Account> {
  const account = await signIn(server, email);
  account.user = await account.api.patch('/me', {
    body: {
      displayName: 'Dana Whitfield',
      discipline: 'PT',
      isOnboarded: true,
      ...profile,
    },
  });
  return account;
}

/** Pushes records in order, and throws if the server rejects one. */
export async function pushRecords(
  { api }: Pick<Account, 'api'>,
  records: EntityRecord[],
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += PUSH_BATCH_SIZE) {
    const items = records
      .slice(offset, offset + PUSH_BATCH_SIZE)
      .map(([entity, payload]) => ({
        id: randomUUID(),
        entity,
        recordId: payload.id,
        op: 'upsert' as const,
        payload,
      }));
    const { results } = await api.post('/sync/push', { body: { items } });
    const rejected = results.find(result => result.status >= 300);
    if (rejected) {
      throw new Error(`push rejected an item: ${JSON.stringify(rejected)}`);
    }
  }
}
