import { v4, v5 } from 'uuid';
import type { Entity } from './records';

export function createId(): string {
  return v4();
}

/**
 * The id that each of a user's phones computes for the same record. `key` is the appointment id
 * for a visit, note or trip, the effective date for a rate, and the thread id for a read state.
 */
export function deriveId(entity: Entity, userId: string, key: string): string {
  return v5(`${entity}:${key}`, userId);
}
