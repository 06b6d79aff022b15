import type { Entity, RecordsByEntity } from './records';

export type AnyRecord = RecordsByEntity[Entity];

export interface RecordReference {
  entity: Entity;
  recordId: string;
}

/** In a large organization, `sync:changed` arrives more often than a phone should pull. */
export const SIGNAL_INTERVAL_MS = 2000;

export const PARENT_LINKS: Partial<
  Record<Entity, { entity: Entity; field: string; column: string }>
> = {
  appointment: { entity: 'patient', field: 'patientId', column: 'patient_id' },
  visit: {
    entity: 'appointment',
    field: 'appointmentId',
    column: 'appointment_id',
  },
  note: { entity: 'visit', field: 'visitId', column: 'visit_id' },
  addendum: { entity: 'note', field: 'noteId', column: 'note_id' },
  document: { entity: 'patient', field: 'patientId', column: 'patient_id' },
  message: { entity: 'thread', field: 'threadId', column: 'thread_id' },
};

export function getRecordKey({ entity, recordId }: RecordReference): string {
  return `${entity}:${recordId}`;
}

export function readField(record: object, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}

export function getParent(
  entity: Entity,
  record: AnyRecord,
): RecordReference | null {
  const link = PARENT_LINKS[entity];
  const recordId = link && readField(record, link.field);
  return link && typeof recordId === 'string'
    ? { entity: link.entity, recordId }
    : null;
}

/** The organization that a record names, for use until the server has given its scope. */
export function getDeclaredOrgId(
  entity: Entity,
  record: AnyRecord,
): string | null {
  if (entity === 'organization') {
    return record.id;
  }
  return 'orgId' in record ? record.orgId : null;
}

export function isSigned(record: AnyRecord): boolean {
  return readField(record, 'status') === 'signed';
}

export function listChangedFields(previous: object, next: object): string[] {
  return Object.keys(next).filter(
    field =>
      JSON.stringify(readField(previous, field)) !==
      JSON.stringify(readField(next, field)),
  );
}

/** An edit is later than the state that it was made on, even on a phone whose clock is slow. */
export function stampEdit(timeMs: number, previousStamp?: string | null) {
  const earliestMs = previousStamp ? Date.parse(previousStamp) + 1 : 0;
  return new Date(Math.max(timeMs, earliestMs)).toISOString();
}

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Exponential backoff. `jitter`, from 0 to 1, selects between half and all of the delay. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (delayMs * (1 + jitter)) / 2;
}
