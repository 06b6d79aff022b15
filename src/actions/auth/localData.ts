import type { Database } from '../../database/Database';
import { countPendingUploads } from '../../database/documentRepository';
import { countUnsentMessages } from '../../database/messageRepository';
import { getDatabaseName } from '../../database/openDatabase';
import { countUnsyncedChanges } from '../../database/outboxRepository';
import { getActiveVisit } from '../../database/visitRepository';
import type { DeviceServices } from '../../services';
import {
  getSettingsKey,
  getSubscriptionKey,
  STORAGE_KEYS,
} from '../account/storageKeys';

/** Work that exists only on this phone. */
export interface UnsyncedWork {
  changeCount: number;
  messageCount: number;
  uploadCount: number;
  /** Its GPS track is not synchronized. */
  hasActiveVisit: boolean;
}

export const UNSYNCED_WORK_TABLES = [
  'outbox',
  'unsent_messages',
  'document_files',
  'visits',
];

export async function getUnsyncedWork(
  database: Database,
  userId: string,
): Promise<UnsyncedWork> {
  return {
    changeCount: await countUnsyncedChanges(database),
    messageCount: await countUnsentMessages(database),
    uploadCount: await countPendingUploads(database),
    hasActiveVisit: (await getActiveVisit(database, userId)) !== null,
  };
}

export function hasUnsyncedWork(work: UnsyncedWork): boolean {
  return Object.values(work).some(Boolean);
}

/** Forgets who was signed in, and keeps their data. */
export async function clearSignIn({ keychain, storage }: DeviceServices) {
  await storage.removeItem(STORAGE_KEYS.user);
  await storage.removeItem(STORAGE_KEYS.isSessionExpired);
  await keychain.clearToken();
}

interface Erasure {
  userId: string;
  /** Settings hold no patient data, so a sign-out keeps them, with any unsent profile change. */
  includesSettings: boolean;
}

/** Stores the request, so that `runScheduledErasure` completes it even after an app kill. */
export function scheduleErasure({ storage }: DeviceServices, erasure: Erasure) {
  return storage.setItem(STORAGE_KEYS.erasure, JSON.stringify(erasure));
}

/** Close the user's database first. */
export async function runScheduledErasure(services: DeviceServices) {
  const { documents, share, sqlite, storage } = services;
  const stored = await storage.getItem(STORAGE_KEYS.erasure);
  if (!stored) {
    return;
  }
  const { userId, includesSettings }: Erasure = JSON.parse(stored);
  await clearSignIn(services);
  await Promise.all([
    sqlite.remove(getDatabaseName(userId)),
    documents.removeUserFiles(userId),
    share.removeSharedFiles(),
    storage.removeItem(getSubscriptionKey(userId)),
    includesSettings && storage.removeItem(getSettingsKey(userId)),
  ]);
  await storage.removeItem(STORAGE_KEYS.erasure);
}
