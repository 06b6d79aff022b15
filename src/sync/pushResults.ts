import { ApiError } from '../api/ApiError';
import type { Database } from '../database/Database';
import {
  deleteItem,
  deleteItemsWithCopies,
  loadItemsByRecord,
  loadSoleItems,
  requeueItems,
  setItemBase,
  setItemState,
  type OutboxItem,
} from '../database/outboxRepository';
import {
  writeRowPosition,
  type StatementSink,
} from '../database/recordStatements';
import {
  applyServerCopy,
  loadServerCopies,
  revertRecord,
  writeServerCopy,
  type ServerCopy,
} from '../database/serverCopyRepository';
import { writeSyncState } from '../database/syncStateRepository';
import type { Entity, Schemas } from '../domain/records';
import {
  getParent,
  getRecordKey,
  isSigned,
  type AnyRecord,
} from '../domain/syncRules';
import type { SyncContext } from './context';

type PushResult = Schemas['PushResult'];

interface Reply {
  item: OutboxItem;
  result: PushResult;
}

interface Outcome extends Reply {
  /** The edit that was made on top of `item` after it was sent. */
  successor: OutboxItem | undefined;
  storedCopy: ServerCopy | undefined;
}

const QUARANTINED = 202;
const CONFLICT = 409;
const FULL_PAYLOAD_REQUIRED = 412;
const CLINICAL_ENTITIES: Entity[] = ['visit', 'note', 'addendum', 'document'];

function isAcknowledged({ status }: PushResult): boolean {
  return status < 300 || status === CONFLICT;
}

function hasLost({ payload, deletedAt }: PushResult): boolean {
  return !!(payload ?? deletedAt);
}

function hasWon(result: PushResult): boolean {
  return (
    isAcknowledged(result) && !hasLost(result) && result.status !== QUARANTINED
  );
}

function toError({ status, error }: PushResult): ApiError {
  return new ApiError(status, error?.code ?? 'unknown');
}

/** Applies a batch's results in one SQLite batch. Rejects if an item must be retried later. */
export async function applyPushResults(
  { database, records }: SyncContext,
  sentItems: OutboxItem[],
  results: PushResult[],
): Promise<void> {
  await records.transact(async transaction => {
    const replies = sentItems.map((item, index) => ({
      item,
      result: results[index],
    }));
    const otherReplies = await applyPlainWins(database, transaction, replies);
    await applyReplies(database, transaction, otherReplies);
    if (results.some(isAcknowledged)) {
      requeueItems(transaction, 'blocked');
    }
  });
  const transientError = results
    .filter(result => !isAcknowledged(result))
    .map(toError)
    .find(error => error.isTransient);
  if (transientError) {
    throw transientError;
  }
}

/**
 * The usual reply: an edit won, and nothing has happened to its record since it was sent. Its row
 * needs only its new version, and no payload is read. Returns the other replies.
 */
async function applyPlainWins(
  database: Database,
  sink: StatementSink,
  replies: Reply[],
): Promise<Reply[]> {
  const copyVersions = await loadSoleItems(
    database,
    replies.map(({ item }) => item),
  );
  const wonItems: OutboxItem[] = [];
  const otherReplies: Reply[] = [];
  for (const reply of replies) {
    const { item, result } = reply;
    const isLatest =
      (result.version ?? 0) > (copyVersions.get(item.id) ?? Infinity);
    if (item.op === 'upsert' && hasWon(result) && isLatest) {
      writeRowPosition(sink, item, result);
      wonItems.push(item);
    } else {
      otherReplies.push(reply);
    }
  }
  deleteItemsWithCopies(sink, wonItems);
  return otherReplies;
}

async function applyReplies(
  database: Database,
  sink: StatementSink,
  replies: Reply[],
): Promise<void> {
  const recordIds = replies.map(({ item }) => item.recordId);
  const parents = replies.map(({ item, result }) =>
    result.error?.code === 'parent_not_found'
      ? getParent(item.entity, item.payload)
      : null,
  );
  const [itemsByRecord, copies] = await Promise.all([
    loadItemsByRecord(database, [
      ...recordIds,
      ...parents.flatMap(parent => parent?.recordId ?? []),
    ]),
    loadServerCopies(database, recordIds),
  ]);
  replies.forEach(({ item: sentItem, result }, index) => {
    const key = getRecordKey(sentItem);
    const [item, successor] = itemsByRecord.get(key) ?? [];
    const parent = parents[index];
    if (item?.id !== sentItem.id) {
      return; // Discarded while the request was under way.
    }
    if (parent && itemsByRecord.has(getRecordKey(parent))) {
      setItemState(sink, item, 'blocked');
    } else {
      applyResult(sink, {
        item,
        result,
        successor,
        storedCopy: copies.get(key),
      });
    }
  });
}

function applyResult(sink: StatementSink, outcome: Outcome): void {
  const { item, result } = outcome;
  if (isAcknowledged(result)) {
    acknowledgeItem(sink, outcome);
  } else if (result.status === FULL_PAYLOAD_REQUIRED && item.changedFields) {
    setItemBase(sink, item, item.baseVersion, null);
  } else if (!toError(result).isTransient) {
    refuseItem(sink, outcome);
  }
}

function acknowledgeItem(sink: StatementSink, outcome: Outcome): void {
  const { item, result, successor, storedCopy } = outcome;
  deleteItem(sink, item);
  if (successor && hasWon(result)) {
    setItemBase(sink, successor, result.version ?? 0, successor.changedFields);
  } else if (successor) {
    // Its author has not seen the winner either, so it stays concurrent with it.
    setItemBase(sink, successor, item.baseVersion, null);
  }
  if (item.revokedScopeId) {
    return;
  }
  if (result.status === QUARANTINED) {
    // The pull that follows hides this record, even if it has hidden its scope before.
    writeRowPosition(sink, item, { version: 0, scopeId: result.scopeId });
    writeSyncState(sink, { hiddenScopeIds: [] });
    return;
  }

  const resultCopy = buildResultCopy(item, result);
  // A repeated item repeats its first result, which a pull may have overtaken.
  const isOvertaken = storedCopy && storedCopy.version >= resultCopy.version;
  const copy = isOvertaken ? storedCopy : resultCopy;
  if (successor) {
    writeServerCopy(sink, copy);
    writeRowPosition(sink, item, copy);
  } else {
    applyServerCopy(sink, copy);
  }
}

function buildResultCopy(
  { entity, recordId, op, payload }: OutboxItem,
  result: PushResult,
): ServerCopy {
  const ownState =
    op === 'delete'
      ? { payload: null, deletedAt: payload.updatedAt }
      : { payload, deletedAt: null };
  const winnerState = {
    payload: result.payload as AnyRecord | null,
    deletedAt: result.deletedAt,
  };
  return {
    entity,
    recordId,
    version: result.version ?? 0,
    scopeId: result.scopeId,
    ...(hasLost(result) ? winnerState : ownState),
  };
}

function refuseItem(sink: StatementSink, outcome: Outcome): void {
  const { item, result, successor, storedCopy } = outcome;
  if (successor && !isSigned(item.payload)) {
    // The successor holds this edit too, and may have corrected it.
    deleteItem(sink, item);
    setItemBase(sink, successor, item.baseVersion, null);
  } else if (isExpendable(item)) {
    revertRecord(sink, item, storedCopy);
  } else {
    setItemState(sink, item, 'failed', result.error);
  }
}

/** Whether a refusal leaves the user nothing to retry or correct. */
function isExpendable({ entity, op, isRecovery, revokedScopeId }: OutboxItem) {
  if (entity === 'threadRead' || entity === 'replacedEdit') {
    return true;
  }
  if (op === 'delete') {
    return isRecovery === 1 || revokedScopeId !== null;
  }
  return revokedScopeId !== null && !CLINICAL_ENTITIES.includes(entity);
}
