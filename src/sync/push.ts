import { ApiError } from '../api/ApiError';
import { LIMITS } from '../api/generated/limits';
import {
  incrementAttempts,
  listSendableItems,
  setItemState,
  type OutboxItem,
} from '../database/outboxRepository';
import { loadSyncState } from '../database/syncStateRepository';
import type { Schemas } from '../domain/records';
import { readField } from '../domain/syncRules';
import { SYNC_TIMEOUT_MS, type SyncContext } from './context';
import { applyPushResults } from './pushResults';

type PushItem = Schemas['PushItem'];

// At three bytes a character this is within the server's 5 MB.
const MAX_BATCH_LENGTH = 1_000_000;

function encodeItem(item: OutboxItem): PushItem {
  const fields = item.op === 'delete' ? ['updatedAt'] : item.changedFields;
  return {
    id: item.id,
    entity: item.entity,
    recordId: item.recordId,
    op: item.op,
    baseVersion: item.baseVersion,
    payload: fields
      ? Object.fromEntries(
          fields.map(field => [field, readField(item.payload, field)]),
        )
      : item.payload,
    ...(item.changedFields && { isPartial: true }),
    ...(item.isRecovery === 1 && { isRecovery: true }),
    ...(item.revokedScopeId !== null && { orgId: item.revokedScopeId }),
  };
}

/** Selects the next batch and counts the attempt, which makes its items immutable. */
function claimBatch({ database, records }: SyncContext, maxItemCount: number) {
  return records.transact(async transaction => {
    const batch: { item: OutboxItem; encoded: PushItem }[] = [];
    let length = 0;
    for (const item of await listSendableItems(database, maxItemCount)) {
      const encoded = encodeItem(item);
      length += JSON.stringify(encoded).length;
      if (length > MAX_BATCH_LENGTH && batch.length > 0) {
        break;
      }
      batch.push({ item, encoded });
    }
    incrementAttempts(
      transaction,
      batch.map(({ item }) => item),
    );
    return batch;
  });
}

async function sendBatch(context: SyncContext, items: PushItem[]) {
  const { epoch } = await loadSyncState(context.database);
  const { results } = await context.send(api =>
    api.post('/sync/push', {
      body: { items, epoch },
      timeoutMs: SYNC_TIMEOUT_MS,
    }),
  );
  // A captive portal may answer 200 with JSON of its own.
  if (results?.length !== items.length) {
    throw new ApiError(null, 'unreachable');
  }
  return results;
}

/** Sends batches until no item can be sent. Rejects with an ApiError if one must be retried. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  let maxItemCount: number = LIMITS.PushRequest.items.maxItems;
  for (;;) {
    const batch = await claimBatch(context, maxItemCount);
    if (batch.length === 0) {
      return;
    }
    const items = batch.map(({ item }) => item);
    try {
      const results = await sendBatch(
        context,
        batch.map(({ encoded }) => encoded),
      );
      await applyPushResults(context, items, results);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 413)) {
        throw error;
      }
      if (items.length > 1) {
        maxItemCount = Math.ceil(items.length / 2);
      } else {
        const body = { code: 'payload_too_large', message: '', fields: [] };
        await context.records.transact(transaction =>
          setItemState(transaction, items[0], 'failed', body),
        );
      }
    }
  }
}
