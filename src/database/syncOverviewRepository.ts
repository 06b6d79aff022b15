import { formatPatientName } from '../domain/names';
import type { Patient, ReplacedEdit } from '../domain/records';
import {
  getParent,
  getRecordKey,
  type AnyRecord,
  type RecordReference,
} from '../domain/syncRules';
import type { Database } from './Database';
import { countPendingUploads } from './documentRepository';
import { loadRows } from './localEdits';
import { countUnsentMessages } from './messageRepository';
import {
  listFailedItems,
  listWaitingItems,
  type OutboxItem,
} from './outboxRepository';
import { loadServerCopies } from './serverCopyRepository';

/** A change as the Sync screen lists it. */
export interface ListedChange extends RecordReference {
  payload: AnyRecord;
  patientName: string | null;
  /** The state that `payload` differs from: the server's, or the one that replaced it. */
  otherState: AnyRecord | null;
}

export type OutboxChange = ListedChange & OutboxItem;
export type ReplacedChange = ListedChange & { replacedEditId: string };

export interface SyncOverview {
  failed: OutboxChange[];
  waiting: OutboxChange[];
  replaced: ReplacedChange[];
  /** Files and messages travel outside the Outbox. */
  uploadCount: number;
  messageCount: number;
}

export const SYNC_OVERVIEW_TABLES = [
  'outbox',
  'replaced_edits',
  'patients',
  'document_files',
  'unsent_messages',
];
const MAX_SECTION_LENGTH = 20;

type Subject = Pick<ListedChange, 'entity' | 'payload'>;

function getLinkTowardPatient({ entity, payload }: Subject) {
  return entity === 'trip' && 'visitId' in payload && payload.visitId
    ? { entity: 'visit' as const, recordId: payload.visitId }
    : getParent(entity, payload);
}

/** Climbs all parent chains together, with one round of queries per level. */
async function findPatientNames(
  database: Database,
  subjects: (Subject | null)[],
): Promise<(string | null)[]> {
  const links = subjects.map(each => each && getLinkTowardPatient(each));
  const references = links.filter(link => link !== null);
  if (references.length === 0) {
    return subjects.map(each =>
      each?.entity === 'patient'
        ? formatPatientName(each.payload as Patient)
        : null,
    );
  }
  const rows = await loadRows(database, references);
  const parents = links.map((link, index) => {
    if (!link) {
      return subjects[index];
    }
    const row = rows.get(getRecordKey(link));
    return row ? { entity: link.entity, payload: row.record } : null;
  });
  return findPatientNames(database, parents);
}

async function describeItems(
  database: Database,
  items: OutboxItem[],
): Promise<OutboxChange[]> {
  const names = await findPatientNames(database, items);
  const recordIds = items.map(item => item.recordId);
  const copies = await loadServerCopies(database, recordIds);
  return items.map((item, index) => ({
    ...item,
    patientName: names[index],
    otherState: copies.get(getRecordKey(item))?.payload ?? null,
  }));
}

async function listReplacedChanges(
  database: Database,
): Promise<ReplacedChange[]> {
  const edits = await database.queryPayloads<ReplacedEdit>(
    'SELECT payload FROM replaced_edits ORDER BY replaced_at DESC LIMIT ?',
    [MAX_SECTION_LENGTH],
  );
  const changes = edits.map(({ id, entity, recordId, payload }) => ({
    replacedEditId: id,
    entity,
    recordId,
    payload: payload as AnyRecord,
  }));
  const names = await findPatientNames(database, changes);
  const rows = await loadRows(database, changes);
  return changes.map((change, index) => ({
    ...change,
    patientName: names[index],
    otherState: rows.get(getRecordKey(change))?.record ?? null,
  }));
}

export async function loadSyncOverview(
  database: Database,
): Promise<SyncOverview> {
  const failedItems = await listFailedItems(database, MAX_SECTION_LENGTH);
  const waitingItems = await listWaitingItems(database, MAX_SECTION_LENGTH);
  return {
    failed: await describeItems(database, failedItems),
    waiting: await describeItems(database, waitingItems),
    replaced: await listReplacedChanges(database),
    uploadCount: await countPendingUploads(database),
    messageCount: await countUnsentMessages(database),
  };
}

export async function countReplacedEdits(database: Database): Promise<number> {
  const [{ count }] = await database.query<{ count: number }>(
    'SELECT COUNT(*) AS count FROM replaced_edits',
  );
  return count;
}
