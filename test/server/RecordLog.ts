import { createId } from '../../src/domain/ids';
import type { Entity, Schemas, User } from '../../src/domain/records';
import type { Payload } from './entityRules';

export interface StoredRecord {
  entity: Entity;
  id: string;
  scopeId: string;
  rootId: string;
  ownerId: string | null;
  payload: Payload;
  isDeleted: boolean;
  version: number;
  editVersion: number;
  editorId: string | null;
}

const PAGE_SIZE = 1000;

/** The in-memory server's records and memberships, and pull. One counter serves every scope. */
export class RecordLog {
  epoch = createId();
  private readonly records = new Map<string, StoredRecord>();
  private readonly users = new Map<string, User>();
  private readonly joinedOrgIds = new Map<string, Set<string>>();
  private version = 0;

  /** Records the user's current membership. An earlier organization becomes a revoked scope. */
  setUser(user: User): void {
    this.users.set(user.id, user);
    const orgIds = this.joinedOrgIds.get(user.id) ?? new Set();
    this.joinedOrgIds.set(
      user.id,
      user.orgId ? orgIds.add(user.orgId) : orgIds,
    );
  }

  canAccess(userId: string | null, scopeId: string): boolean {
    const user = this.users.get(userId ?? '');
    return scopeId === user?.id || scopeId === user?.orgId;
  }

  listFormerOrgIds(user: User): string[] {
    return [...(this.joinedOrgIds.get(user.id) ?? [])].filter(
      orgId => orgId !== user.orgId,
    );
  }

  get(entity: string, id: unknown): StoredRecord | undefined {
    return this.records.get(`${entity}:${id}`);
  }

  list(): StoredRecord[] {
    return [...this.records.values()];
  }

  /** Stores `record` with the next version. */
  save(record: StoredRecord): StoredRecord {
    const key = `${record.entity}:${record.id}`;
    this.version += 1;
    const saved = { ...record, version: this.version };
    this.records.delete(key);
    this.records.set(key, saved);
    return saved;
  }

  /** Creates or replaces a record as an automatic write of the server does. */
  publish(entity: Entity, payload: { id: string }, scopeId: string): number {
    return this.save({
      entity,
      id: payload.id,
      rootId: payload.id,
      ownerId: null,
      version: 0,
      editVersion: 0,
      editorId: null,
      ...this.get(entity, payload.id),
      scopeId,
      payload,
      isDeleted: false,
    }).version;
  }

  pull(user: User, since: string | undefined): Schemas['PullResponse'] {
    const [epoch, ...entries] = (since ?? '').split(',');
    const versions = new Map(
      (epoch === this.epoch ? entries : []).map(entry => {
        const [scopeId, version] = entry.split(':');
        return [scopeId, Number(version)];
      }),
    );
    const unread = this.list().filter(
      record =>
        record.version > (versions.get(record.scopeId) ?? 0) &&
        this.isVisible(user, record),
    );
    const page = unread.slice(0, PAGE_SIZE);
    page.forEach(record => versions.set(record.scopeId, record.version));
    const nextEntries = [...versions]
      .filter(([scopeId]) => this.canAccess(user.id, scopeId))
      .map(entry => entry.join(':'));
    return {
      changes: page.map(({ entity, id, isDeleted, payload, ...record }) => ({
        entity,
        recordId: id,
        op: isDeleted ? 'delete' : 'upsert',
        version: record.version,
        scopeId: record.scopeId,
        payload: isDeleted ? null : payload,
        deletedAt: isDeleted ? String(payload.updatedAt) : null,
      })),
      cursor: [this.epoch, ...nextEntries].join(),
      hasMore: unread.length > page.length,
      epoch: this.epoch,
      revokedScopes: this.listFormerOrgIds(user),
      remainingCount: unread.length - page.length,
    };
  }

  private isVisible(user: User, { entity, scopeId, payload }: StoredRecord) {
    if (!this.canAccess(user.id, scopeId)) {
      return false;
    }
    if (entity === 'thread' || entity === 'message') {
      const thread = this.get('thread', payload.threadId ?? payload.id);
      return (thread?.payload.memberIds as string[])?.includes(user.id);
    }
    return (
      entity !== 'replacedEdit' ||
      this.canAccess(user.id, String(payload.scopeId))
    );
  }
}
