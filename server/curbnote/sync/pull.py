from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import Text, bindparam, case, cast, or_, select, text
from sqlalchemy.orm import Session

from curbnote.messaging.visibility import build_visibility_filter
from curbnote.sync.cursor import decode_cursor, encode_cursor
from curbnote.sync.epoch import get_epoch
from curbnote.sync.id_arrays import ANY_ID, format_id_array
from curbnote.sync.models import Record, Scope
from curbnote.sync.records import list_former_org_ids, list_scope_ids
from curbnote.users.models import User

# Both limits count hidden rows too, so they bound the work of a request as well as its reply.
PAGE_ROW_COUNT = 1000
PAGE_STORED_BYTES = 2_000_000

MEASURE_PAGE = text("""
    SELECT min(version) FILTER (WHERE is_excess), count(*) FILTER (WHERE NOT is_excess)
    FROM (
        SELECT version, row_number() OVER running > :max_row_count
            OR sum(size) OVER running - size >= :max_bytes AS is_excess
        FROM (
            SELECT version, pg_column_size(payload) AS size FROM records
            WHERE scope_id = :scope_id AND version > :start AND version <= :end
            ORDER BY version LIMIT :max_row_count + 1
        ) AS candidates
        WINDOW running AS (ORDER BY version)
    ) AS measured
""")
SELECT_CHANGES = (
    select(
        Record.entity,
        cast(Record.id, Text),
        Record.version,
        case((~Record.is_deleted, cast(Record.payload, Text))),
        case((Record.is_deleted, Record.payload["updatedAt"].astext)),
    )
    .where(Record.scope_id == bindparam("scope_id"))
    .where(Record.version > bindparam("start"), Record.version <= bindparam("end"))
    .where(or_(Record.entity != "replacedEdit", Record.root_id == ANY_ID))
    .order_by(Record.version)
)
SELECT_VISIBLE_CHANGES = SELECT_CHANGES.where(build_visibility_filter())
SELECT_COUNTERS = select(Scope.id, Scope.version).where(Scope.id == ANY_ID)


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
    rows = session.connection().execute(SELECT_COUNTERS, {"ids": format_id_array(scope_ids)})
    counters = {row.id: row.version for row in rows}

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
    limits = {"max_row_count": max_row_count, "max_bytes": PAGE_STORED_BYTES}
    first_excess_version, row_count = session.execute(MEASURE_PAGE, unread._asdict() | limits).one()
    end = unread.end if first_excess_version is None else first_excess_version - 1
    return unread._replace(end=end), row_count


def list_changes(session: Session, user: User, page: VersionRange) -> list[dict[str, Any]]:
    # Threads and messages exist only in an organization's scope.
    is_private = page.scope_id == user.id
    query = SELECT_CHANGES if is_private else SELECT_VISIBLE_CHANGES
    parameters = page._asdict() | {
        "ids": format_id_array(list_scope_ids(user)),
        "member_ids": [str(user.id)],
    }
    rows = session.connection().execute(query, parameters).all()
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
        for entity, record_id, version, payload, deleted_at in rows
    ]
