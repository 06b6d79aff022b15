import type { Database } from '../../database/Database';
import {
  listCreationItems,
  loadItemsByRecord,
  requeueItems,
} from '../../database/outboxRepository';
import {
  loadServerCopies,
  revertRecord,
} from '../../database/serverCopyRepository';
import { copyPatientFields } from '../../domain/patientFields';
import type { Note, Patient } from '../../domain/records';
import {
  getParent,
  getRecordKey,
  isSigned,
  type AnyRecord,
  type RecordReference,
} from '../../domain/syncRules';
import type { SessionContext } from '../../session/types';

type SyncSession = Pick<SessionContext, 'database' | 'records' | 'sync'>;

/** The unsynchronized records that cannot reach the server without `root`. */
export async function listDependents(
  database: Database,
  root: RecordReference,
): Promise<RecordReference[]> {
  const rootKey = getRecordKey(root);
  const copies = await loadServerCopies(database, [root.recordId]);
  if (copies.get(rootKey)?.payload) {
    return [];
  }
  const keys = new Set([rootKey]);
  const dependents: RecordReference[] = [];
  for (const item of await listCreationItems(database)) {
    const parent = getParent(item.entity, item.payload);
    if (parent && keys.has(getRecordKey(parent))) {
      keys.add(getRecordKey(item));
      dependents.push(item);
    }
  }
  return dependents;
}

/** Returns a failed record to the server's state, or removes it and its dependents. */
export function discardChange(
  { database, records }: SyncSession,
  root: RecordReference,
): Promise<void> {
  return records.transact(async transaction => {
    const items = await loadItemsByRecord(database, [root.recordId]);
    if (!items.get(getRecordKey(root))?.some(item => item.state === 'failed')) {
      return;
    }
    const references = [root, ...(await listDependents(database, root))];
    const recordIds = references.map(reference => reference.recordId);
    const copies = await loadServerCopies(database, recordIds);
    for (const reference of references) {
      revertRecord(transaction, reference, copies.get(getRecordKey(reference)));
    }
    requeueItems(transaction, 'blocked');
  });
}

export async function retryFailedChanges({ records, sync }: SyncSession) {
  await records.transact(transaction => requeueItems(transaction, 'failed'));
  await sync.syncNow();
}

/** A signature that the server refused never took effect, so the note can be edited again. */
export async function reopenRefusedNote({ records }: SyncSession, note: Note) {
  if (isSigned(note)) {
    await records.update('note', note.id, { status: 'draft', signedAt: null });
  }
}

/**
 * Saves a replaced edit as a new edit, on top of the state that replaced it. With `patientFields`,
 * a patient's other fields keep their current values.
 */
export function restoreReplacedEdit(
  { records }: SyncSession,
  replacedEditId: string,
  patientFields?: string[],
): Promise<void> {
  return records.transact(async transaction => {
    const edit = await records.get('replacedEdit', replacedEditId);
    if (edit) {
      const patient =
        patientFields && (await records.get('patient', edit.recordId));
      transaction.save(
        edit.entity,
        patient
          ? copyPatientFields(edit.payload as Patient, patient, patientFields)
          : (edit.payload as AnyRecord),
      );
      transaction.remove('replacedEdit', edit.id);
    }
  });
}

export function dismissReplacedEdit(
  { records }: SyncSession,
  replacedEditId: string,
): Promise<void> {
  return records.remove('replacedEdit', replacedEditId);
}
