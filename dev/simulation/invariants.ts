import assert from 'node:assert/strict';
import { ENTITIES } from '../../src/database/recordStatements';
import { RECORD_TABLES } from '../../src/database/tables';
import type { Addendum, Entity, ReplacedEdit } from '../../src/domain/records';
import { isSigned, type AnyRecord } from '../../src/domain/syncRules';
import type { SyncClient } from '../stack/syncClient';
import { listMarkers, readText, TEXT_FIELDS, type History } from './History';

/** Every record on a device, by id. */
export type Snapshot = Record<string, { entity: Entity; record: AnyRecord }>;

export async function readSnapshot({
  database,
}: SyncClient): Promise<Snapshot> {
  const snapshot: Snapshot = {};
  for (const entity of ENTITIES) {
    const sql = `SELECT payload FROM ${RECORD_TABLES[entity].name}`;
    for (const record of await database.queryPayloads<AnyRecord>(sql)) {
      snapshot[record.id] = { entity, record };
    }
  }
  return snapshot;
}

/** The text of each replaced edit and addendum, after the id of the record that it was for. */
export function listRecoverableTexts(snapshot: Snapshot): string[] {
  return Object.values(snapshot).flatMap(({ entity, record }) => {
    if (entity === 'replacedEdit') {
      const edit = record as ReplacedEdit;
      return `${edit.recordId}\t${readText(edit.entity, edit.payload)}`;
    }
    const { noteId, body } = record as Addendum;
    return entity === 'addendum' ? `${noteId}\t${body}` : [];
  });
}

/** `snapshot` holds the final records of all users together. */
export function checkInvariants(history: History, snapshot: Snapshot): void {
  const recoverableTexts = listRecoverableTexts(snapshot);
  assert.equal(
    new Set(recoverableTexts).size,
    recoverableTexts.length,
    'a lost edit was kept twice',
  );

  const texts = recoverableTexts.map(text => text.split('\t')[1]);
  for (const { entity, record } of Object.values(snapshot)) {
    const text = readText(entity, record);
    texts.push(text);
    assert.ok(
      !TEXT_FIELDS[entity] || history.savedStates.has(`${record.id}:${text}`),
      `entity=${entity} has text=${text}, which no device saved`,
    );
  }
  const keptMarkers = new Set(texts.flatMap(listMarkers));
  for (const [marker, recordId] of history.markers) {
    assert.ok(
      keptMarkers.has(marker) || history.deletedMarkers.has(marker),
      `edit=${marker} of entity=${snapshot[recordId]?.entity} was lost`,
    );
  }

  for (const [noteId, signedTexts] of history.signedStates) {
    const { record } = snapshot[noteId];
    assert.ok(
      isSigned(record) && signedTexts.includes(readText('note', record)),
      `noteId=${noteId} does not hold the text of one of its signatures`,
    );
  }
}
