import assert from 'node:assert/strict';
import type { Entity, Schemas } from '../../src/domain/records';
import {
  isSigned,
  readField,
  type AnyRecord,
} from '../../src/domain/syncRules';
import type { SyncAccount } from '../stack/syncClient';

/**
 * Each edit appends a unique marker to one of these fields. A record's text therefore lists every
 * edit that it was built on.
 */
export const TEXT_FIELDS: Partial<Record<Entity, string[]>> = {
  patient: ['diagnosis', 'precautions'],
  appointment: ['notes'],
  visit: ['notSeenReason'],
  note: ['objective', 'plan'],
  trip: ['purpose', 'reason'],
};

export function readText(entity: Entity, record: object): string {
  const fields = TEXT_FIELDS[entity] ?? [];
  return fields.map(field => readField(record, field) ?? '').join('|');
}

export function listMarkers(text: string): string[] {
  return text.match(/e\d+/g) ?? [];
}

/** What the users of one simulation saved, and what the server told their devices. */
export class History {
  /** The record of each marker. */
  readonly markers = new Map<string, string>();
  /** The markers in a record when its user deleted it. */
  readonly deletedMarkers = new Set<string>();
  readonly savedStates = new Set<string>();
  readonly signedStates = new Map<string, string[]>();
  readonly sharedPatientIds = new Set<string>();
  readonly violations: unknown[] = [];
  private readonly roots = new Map<string, { id: string; ownerId: string }>();
  private readonly servedSignedTexts = new Map<string, string>();
  private readonly resultsByItem = new Map<string, Schemas['PushResult']>();

  constructor(private readonly orgId: string) {}

  createMarker(recordId: string): string {
    const marker = `e${this.markers.size}`;
    this.markers.set(marker, recordId);
    return marker;
  }

  addRecord(recordId: string, ownerId: string, parentId?: string): void {
    const root = this.roots.get(parentId ?? '') ?? { id: recordId, ownerId };
    this.roots.set(recordId, root);
  }

  addSavedState(entity: Entity, record: AnyRecord): void {
    const text = readText(entity, record);
    this.savedStates.add(`${record.id}:${text}`);
    if (isSigned(record)) {
      const texts = this.signedStates.get(record.id) ?? [];
      this.signedStates.set(record.id, [...texts, text]);
    }
  }

  /** Checks each reply as it arrives, because a later state may hide a leak or a change. */
  observeReply(account: SyncAccount, body: object): void {
    const reply = body as Partial<
      Schemas['PullResponse'] & Schemas['PushResponse']
    >;
    try {
      for (const { entity, recordId, payload } of reply.changes ?? []) {
        this.checkAccess(account, String(payload?.recordId ?? recordId));
        if (entity === 'addendum') {
          this.checkAccess(account, String(payload?.noteId));
        } else if (entity === 'note' && payload?.status === 'signed') {
          const text = readText(entity, payload);
          const firstText = this.servedSignedTexts.get(recordId) ?? text;
          this.servedSignedTexts.set(recordId, firstText);
          assert.equal(text, firstText, 'signed text changed');
        }
      }
      reply.results?.forEach(result => this.checkResult(account, result));
    } catch (error) {
      this.violations.push(error);
    }
  }

  private checkResult(account: SyncAccount, result: Schemas['PushResult']) {
    this.checkAccess(account, String(result.payload?.id));
    if (result.status === 200 || result.status === 409) {
      const firstResult = this.resultsByItem.get(result.id) ?? result;
      this.resultsByItem.set(result.id, firstResult);
      assert.deepEqual(
        result,
        firstResult,
        'a repeated item changed its result',
      );
    }
  }

  private checkAccess(account: SyncAccount, recordId: string): void {
    const root = this.roots.get(recordId);
    assert.ok(
      !root ||
        root.ownerId === account.id ||
        (account.orgId === this.orgId && this.sharedPatientIds.has(root.id)),
      `recordId=${recordId} leaked to userId=${account.id}`,
    );
  }
}
