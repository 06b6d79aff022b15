import { ENTITIES } from '../../src/database/recordStatements';
import type { Entity, Schemas, User } from '../../src/domain/records';
import { PARENT_LINKS } from '../../src/domain/syncRules';
import { ENTITY_RULES, validatePayload, type Payload } from './entityRules';
import { HttpError } from './HttpError';
import { hasSameContent, keepLostEdit } from './lostEdits';
import type { RecordLog, StoredRecord } from './RecordLog';

type Item = Schemas['PushItem'] & { entity: Entity };
type Result = Schemas['PushResult'];

const MAX_ITEM_COUNT = 500;
const CLINICAL_ENTITIES = ['visit', 'note', 'addendum', 'document'];
const EMPTY_RESULT = {
  status: 200,
  version: null,
  scopeId: null,
  payload: null,
  deletedAt: null,
  error: null,
};

function mergePayload(user: User, item: Item, stored?: StoredRecord): Payload {
  const { ownerField, serverFields = [] } = ENTITY_RULES[item.entity] ?? {};
  const now = new Date().toISOString();
  const pushed = Object.entries(item.payload ?? {}).filter(
    ([field]) => !serverFields.includes(field),
  );
  const payload = validatePayload(item.entity, {
    ...stored?.payload,
    ...(item.op === 'upsert' && Object.fromEntries(pushed)),
    id: item.recordId,
    updatedAt: item.payload?.updatedAt ?? now,
    orgId: item.payload?.orgId ?? stored?.payload.orgId,
    ...(ownerField && { [ownerField]: stored?.payload[ownerField] ?? user.id }),
  });
  if (payload.status === 'signed') {
    payload.signedAt ??= now;
    payload.signerName = user.displayName;
    payload.signerCredentials = user.credentials;
  }
  return { ...payload, updatedAt: [payload.updatedAt, now].sort()[0] };
}

function describeRecord({ version, scopeId }: StoredRecord): Partial<Result> {
  return { version, scopeId };
}

/** POST /sync/push, without geocoding and without recovery from a restored backup. */
export class PushHandler {
  /** The scope of each refused or quarantined record of a former member. */
  private readonly heldScopeIds = new Map<unknown, string>();
  private readonly receipts = new Map<string, Result>();

  constructor(private readonly log: RecordLog) {}

  push(user: User, request: Schemas['PushRequest']): Schemas['PushResponse'] {
    const items = request.items as Item[];
    if (items.length > MAX_ITEM_COUNT) {
      throw new HttpError(422, 'invalid_input');
    }
    if (request.epoch && request.epoch !== this.log.epoch) {
      throw new HttpError(409, 'epoch_changed');
    }
    const getRank = (item: Item) => ENTITIES.indexOf(item.entity);
    const results = new Map(
      [...items]
        .sort((first, second) => getRank(first) - getRank(second))
        .map(item => [item, this.processItem(user, item)]),
    );
    return { results: items.map(item => results.get(item)!) };
  }

  private processItem(user: User, item: Item): Result {
    const key = `${user.id}:${item.id}`;
    try {
      const result = this.receipts.get(key) ?? {
        ...EMPTY_RESULT,
        id: item.id,
        ...(this.holdItem(user, item) ?? this.applyItem(user, item)),
      };
      this.receipts.set(key, result);
      return result;
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, body } = error;
      return { ...EMPTY_RESULT, id: item.id, status, error: body };
    }
  }

  private holdItem(user: User, item: Item): Partial<Result> | null {
    const link = PARENT_LINKS[item.entity];
    const parentId = link && item.payload?.[link.field];
    const stored = this.log.get(item.entity, item.recordId);
    const scopeId = String(
      stored?.scopeId ??
        (link && this.log.get(link.entity, parentId)?.scopeId) ??
        this.heldScopeIds.get(parentId) ??
        item.payload?.orgId ??
        item.orgId,
    );
    if (!this.log.listFormerOrgIds(user).includes(scopeId)) {
      return null;
    }
    this.heldScopeIds.set(item.recordId, scopeId);
    const isOwnWork =
      item.op === 'upsert' &&
      CLINICAL_ENTITIES.includes(item.entity) &&
      (stored?.ownerId ?? user.id) === user.id;
    if (!isOwnWork) {
      throw new HttpError(403, 'membership_revoked');
    }
    if (item.isPartial) {
      throw new HttpError(412, 'full_payload_required');
    }
    return { status: 202, scopeId };
  }

  private applyItem(user: User, item: Item): Partial<Result> {
    const rule = ENTITY_RULES[item.entity];
    const isDelete = item.op === 'delete';
    if (isDelete && !rule?.isDeletable) {
      throw new HttpError(403, 'delete_forbidden');
    }
    if (!rule || (item.entity === 'replacedEdit' && !isDelete)) {
      throw new HttpError(422, 'entity_not_pushable');
    }
    const stored = this.log.get(item.entity, item.recordId);
    if (
      stored &&
      (!this.log.canAccess(user.id, stored.scopeId) ||
        (rule.isOwnerOnly && stored.ownerId !== user.id))
    ) {
      throw new HttpError(403, 'record_forbidden');
    }
    const isConcurrent =
      (item.baseVersion ?? Infinity) < (stored?.editVersion ?? 0);
    if (item.isPartial && (!stored || stored.isDeleted || isConcurrent)) {
      throw new HttpError(412, 'full_payload_required');
    }
    if (isDelete && (!stored || stored.isDeleted)) {
      return stored ? describeRecord(stored) : {};
    }
    const payload = mergePayload(user, item, stored);
    if (payload.orgId && payload.orgId !== user.orgId) {
      throw new HttpError(403, 'organization_forbidden');
    }
    return stored
      ? this.changeRecord(user, item, payload, stored, isConcurrent)
      : this.createRecord(user, item, payload);
  }

  private createRecord(user: User, item: Item, payload: Payload) {
    const link = PARENT_LINKS[item.entity];
    const parent = link && this.log.get(link.entity, payload[link.field]);
    if (link && !(parent && this.log.canAccess(user.id, parent.scopeId))) {
      throw new HttpError(404, 'parent_not_found');
    }
    if (item.entity === 'note' && parent?.ownerId !== user.id) {
      throw new HttpError(403, 'parent_forbidden');
    }
    if (parent?.isDeleted) {
      this.log.save({ ...parent, isDeleted: false });
    }
    const record = this.saveEdit(user, {
      entity: item.entity,
      id: item.recordId,
      scopeId: parent?.scopeId ?? String(payload.orgId ?? user.id),
      rootId: parent?.rootId ?? item.recordId,
      ownerId: user.id,
      payload,
      isDeleted: false,
    });
    return describeRecord(record);
  }

  private changeRecord(
    user: User,
    item: Item,
    payload: Payload,
    stored: StoredRecord,
    isConcurrent: boolean,
  ): Partial<Result> {
    const link = PARENT_LINKS[item.entity];
    const isDeleted = item.op === 'delete';
    if (link && payload[link.field] !== stored.payload[link.field]) {
      throw new HttpError(422, 'parent_immutable');
    }
    const isSignature = payload.status === 'signed';
    if (isSignature && !isDeleted && hasSameContent(payload, stored.payload)) {
      return describeRecord(stored);
    }
    const conflict = this.findConflict(stored, isDeleted);
    const isOlder =
      String(payload.updatedAt) < String(stored.payload.updatedAt);
    if (conflict || (isOlder && !isSignature)) {
      if (!isDeleted) {
        keepLostEdit(this.log, user, stored, { payload, editorId: user.id });
      }
      return {
        ...describeRecord(stored),
        ...(conflict && { status: conflict.status, error: conflict.body }),
        ...(stored.isDeleted
          ? { deletedAt: String(stored.payload.updatedAt) }
          : { payload: stored.payload }),
      };
    }
    const scopeId = String(payload.orgId ?? stored.scopeId);
    if (scopeId !== stored.scopeId) {
      this.log
        .list()
        .filter(each => each.rootId === stored.id && PARENT_LINKS[each.entity])
        .forEach(child => this.log.save({ ...child, scopeId }));
    }
    const winner = this.saveEdit(user, {
      ...stored,
      scopeId,
      payload,
      isDeleted,
    });
    if (isConcurrent && !stored.isDeleted) {
      keepLostEdit(this.log, user, winner, stored);
    }
    return describeRecord(winner);
  }

  private findConflict(stored: StoredRecord, isDelete: boolean) {
    if (stored.payload.status === 'signed') {
      return new HttpError(409, 'record_signed');
    }
    const isChild = ({ entity, payload, isDeleted }: StoredRecord) =>
      !isDeleted && payload[PARENT_LINKS[entity]?.field ?? ''] === stored.id;
    return isDelete && this.log.list().some(isChild)
      ? new HttpError(409, 'has_children')
      : null;
  }

  private saveEdit(
    user: User,
    record: Omit<StoredRecord, 'version' | 'editVersion' | 'editorId'>,
  ): StoredRecord {
    const edit = { version: 0, editVersion: 0, editorId: user.id };
    const saved = this.log.save({ ...record, ...edit });
    saved.editVersion = saved.version;
    return saved;
  }
}
