import { createId } from '../../src/domain/ids';
import type { User } from '../../src/domain/records';
import { listChangedFields } from '../../src/domain/syncRules';
import { validatePayload, type Payload } from './entityRules';
import type { RecordLog, StoredRecord } from './RecordLog';

const NOTE_FIELD_LABELS = {
  subjective: 'Subjective',
  objective: 'Objective',
  assessment: 'Assessment',
  plan: 'Plan',
  cptCodes: 'CPT codes',
  icdCodes: 'ICD-10 codes',
  transcript: 'Dictation',
};

export function hasSameContent(first: Payload, second: Payload): boolean {
  return listChangedFields(first, second).every(field => field === 'updatedAt');
}

function describeDifferences(signed: StoredRecord, payload: Payload): string {
  const changedFields = listChangedFields(signed.payload, payload);
  if (signed.entity === 'addendum') {
    return changedFields.includes('body') ? String(payload.body) : '';
  }
  return Object.entries(NOTE_FIELD_LABELS)
    .map(([field, label]) => ({
      field,
      label,
      text: [payload[field]].flat().join(', '),
    }))
    .filter(({ field, text }) => text && changedFields.includes(field))
    .map(({ label, text }) => `${label}: ${text}`)
    .join('\n\n');
}

/** Keeps `payload`, which lost to `winner`, as an addendum or as a replaced edit. */
export function keepLostEdit(
  log: RecordLog,
  caller: User,
  winner: StoredRecord,
  { payload, editorId }: Pick<StoredRecord, 'payload' | 'editorId'>,
): void {
  const identity = { id: createId(), updatedAt: new Date().toISOString() };
  if (winner.payload.status === 'signed') {
    const body = describeDifferences(winner, payload);
    const noteId = winner.payload.noteId ?? winner.id;
    const fields = { noteId, authorId: caller.id, body, source: 'conflict' };
    if (body) {
      const addendum = validatePayload('addendum', { ...identity, ...fields });
      log.save({
        ...winner,
        id: identity.id,
        entity: 'addendum',
        payload: addendum,
      });
    }
  } else if (
    winner.entity !== 'threadRead' &&
    (winner.isDeleted || !hasSameContent(payload, winner.payload))
  ) {
    const { entity, id: recordId, scopeId } = winner;
    const replacedEdit = { ...identity, entity, recordId, scopeId, payload };
    const isAuthorPresent = editorId && log.canAccess(editorId, scopeId);
    log.publish(
      'replacedEdit',
      replacedEdit,
      isAuthorPresent ? editorId : caller.id,
    );
  }
}
