from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import Text, case, cast, func, or_, select
from sqlalchemy.orm import Session

from curbnote.messaging.visibility import build_visibility_filter
from curbnote.sync.cursor import decode_cursor, encode_cursor
from curbnote.sync.epoch import get_epoch
from curbnote.sync.models import Record, Scope
from curbnote.sync.records import list_former_org_ids, list_scope_ids
from curbnote.users.models import User

# Both limits count hidden rows too, so they bound the work of a request as well as its reply.
PAGE_ROW_COUNT = 1000
PAGE_STORED_BYTES = 2_000_000


class VersionRange(NamedTuple):
    """The versions in (start, end] of one scope."""

    scope_id: UUID
    start: int
    end: int


def pull_changes(session: Session, user: User, since: str) -> bytes:
    """Return a PullResponse as JSON. Payloads pass through as PostgreSQL's text, unparsed."""
    epoch = get_epoch(session).id
    cursor_versions = decode_cursor(since, epoch)
    scope_ids = list_scope_ids(user)
    # Every version up to a committed counter is committed, so a page may end at the counter.
    counter_query = select(Scope.id, Scope.version).where(Scope.id.in_(scope_ids))
    counters = {row.id: row.version for row in session.execute(counter_query)}

    changes: list[dict[str, Any]] = []
    versions: dict[UUID, int] = {}
    row_budget = PAGE_ROW_COUNT
    for scope_id, counter in counters.items():
        versions[scope_id] = min(cursor_versions.get(scope_id, 0), counter)
        if versions[scope_id] < counter and row_budget > 0:
            unread = VersionRange(scope_id, versions[scope_id], counter)
            page, row_count = limit_range(session, unread, row_budget)
            changes += list_changes(session, user, page)
            versions[scope_id] = page.end
            row_budget = row_budget - row_count if page == unread else 0

    remaining_count = sum(counters.values()) - sum(versions.values())
    revoked_ids = list_former_org_ids(session, user) | (cursor_versions.keys() - scope_ids)
    return orjson.dumps(
        {
            "changes": changes,
            "cursor": encode_cursor(epoch, versions),
            "hasMore": remaining_count > 0,
            "epoch": epoch,
            "revokedScopes": sorted(revoked_ids),
            "remainingCount": remaining_count,
        }
    )


def limit_range(
    session: Session, unread: VersionRange, max_row_count: int
) -> tuple[VersionRange, int]:
    """Return the longest prefix of `unread` that fits a page, and its row count."""
    size = func.pg_column_size(Record.payload)
    rows = (
        select(Record.version, (func.sum(size).over(order_by=Record.version) - size).label("start"))
        .where(Record.scope_id == unread.scope_id)
        .where(Record.version > unread.start, Record.version <= unread.end)
        .order_by(Record.version)
        .limit(max_row_count + 1)
        .subquery()
    )
    numbered = select(rows, func.row_number().over(order_by=rows.c.version).label("number"))
    columns = numbered.subquery().c
    is_excess = or_(columns.number > max_row_count, columns.start >= PAGE_STORED_BYTES)
    first_excess_version, row_count = session.execute(
        select(func.min(columns.version).filter(is_excess), func.count().filter(~is_excess))
    ).one()
    end = unread.end if first_excess_version is None else first_excess_version - 1
    return unread._replace(end=end), row_count


def list_changes(session: Session, user: User, page: VersionRange) -> list[dict[str, Any]]:
    query = (
        select(
            Record.entity,
            cast(Record.id, Text),
            Record.version,
            case((~Record.is_deleted, cast(Record.payload, Text))),
            case((Record.is_deleted, Record.payload["updatedAt"].astext)),
        )
        .where(Record.scope_id == page.scope_id)
        .where(Record.version > page.start, Record.version <= page.end)
        .where(build_visibility_filter(user))
        .where(or_(Record.entity != "replacedEdit", Record.root_id.in_(list_scope_ids(user))))
        .order_by(Record.version)
    )
    return [
        {
            "entity": entity,
            "recordId": record_id,
            "op": "upsert" if payload else "delete",
            "version": version,
            "scopeId": page.scope_id,
            "payload": orjson.Fragment(payload) if payload else None,
            "deletedAt": deleted_at,
        }
        for entity, record_id, version, payload, deleted_at in session.connection().execute(query)
    ]
