from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import Integer, Text, bindparam, case, cast, func, or_, select, text
from sqlalchemy.orm import Session

from curbnote.messaging.visibility import build_visibility_filter
from curbnote.sync.cursor import decode_cursor, encode_cursor
from curbnote.sync.id_arrays import ANY_ID, format_id_array
from curbnote.sync.models import Record
from curbnote.sync.records import SELECT_JOINED_ORG_IDS, list_scope_ids
from curbnote.users.models import User

# Both limits count hidden rows too, so they bound the work of a request as well as its reply.
PAGE_ROW_COUNT = 1000
PAGE_STORED_BYTES = 2_000_000

SELECT_COUNTERS = text(f"""
    SELECT scopes.id AS scope_id, version, sync_epoch.id AS epoch,
        ARRAY({SELECT_JOINED_ORG_IDS.text}) AS joined_org_ids
    FROM sync_epoch LEFT JOIN scopes ON scopes.id = {ANY_ID.text}
""")

STORED_BYTES = func.pg_column_size(Record.payload)
IS_READABLE_EDIT = or_(Record.entity != "replacedEdit", Record.root_id == ANY_ID)
CANDIDATES = (
    select(
        Record.entity,
        Record.id,
        Record.version,
        Record.is_deleted,
        Record.payload,
        (IS_READABLE_EDIT & build_visibility_filter()).label("is_visible"),
        STORED_BYTES.label("stored_bytes"),
        func.sum(STORED_BYTES).over(order_by=Record.version, rows=(None, 0)).label("page_bytes"),
    )
    .where(Record.scope_id == bindparam("scope_id"))
    .where(Record.version > bindparam("start"), Record.version <= bindparam("end"))
    .order_by(Record.version)
    .limit(bindparam("max_row_count", type_=Integer))
    .subquery()
    .c
)
SELECT_PAGE = (
    select(
        CANDIDATES.entity,
        cast(CANDIDATES.id, Text),
        CANDIDATES.version,
        CANDIDATES.is_visible,
        case((CANDIDATES.is_visible & ~CANDIDATES.is_deleted, cast(CANDIDATES.payload, Text))),
        case((CANDIDATES.is_deleted, CANDIDATES.payload["updatedAt"].astext)),
        CANDIDATES.page_bytes,
    )
    .where(CANDIDATES.page_bytes - CANDIDATES.stored_bytes < PAGE_STORED_BYTES)
    .order_by(CANDIDATES.version)
)


class VersionRange(NamedTuple):
    """The versions in (start, end] of one scope."""

    scope_id: UUID
    start: int
    end: int


class Page(NamedTuple):
    changes: list[dict[str, Any]]
    # The last version that the page covers.
    end: int
    row_count: int


def pull_changes(session: Session, user: User, since: str) -> bytes:
    """Return a PullResponse as JSON. Payloads pass through as PostgreSQL's text, unparsed."""
    scope_ids = list_scope_ids(user)
    parameters = {"ids": format_id_array(scope_ids), "user_id": str(user.id)}
    rows = session.connection().execute(SELECT_COUNTERS, parameters).all()
    epoch, joined_org_ids = rows[0].epoch, rows[0].joined_org_ids
    cursor_versions = decode_cursor(since, epoch)
    # Every version up to a committed counter is committed, so a page may end at the counter.
    counters = {row.scope_id: row.version for row in rows if row.scope_id}

    changes: list[dict[str, Any]] = []
    versions: dict[UUID, int] = {}
    row_budget = PAGE_ROW_COUNT
    for scope_id, counter in counters.items():
        versions[scope_id] = min(cursor_versions.get(scope_id, 0), counter)
        if versions[scope_id] < counter and row_budget > 0:
            unread = VersionRange(scope_id, versions[scope_id], counter)
            page = read_page(session, user, unread, row_budget)
            changes += page.changes
            versions[scope_id] = page.end
            row_budget = row_budget - page.row_count if page.end == counter else 0

    remaining_count = sum(counters.values()) - sum(versions.values())
    return orjson.dumps(
        {
            "changes": changes,
            "cursor": encode_cursor(epoch, versions),
            "hasMore": remaining_count > 0,
            "epoch": epoch,
            "revokedScopes": sorted({*joined_org_ids, *cursor_versions}.difference(scope_ids)),
            "remainingCount": remaining_count,
        }
    )


def read_page(session: Session, user: User, unread: VersionRange, max_row_count: int) -> Page:
    """Read the longest prefix of `unread` that fits a page."""
    parameters = unread._asdict() | {
        "max_row_count": max_row_count,
        "ids": format_id_array(list_scope_ids(user)),
        "member_ids": [str(user.id)],
    }
    rows = session.connection().execute(SELECT_PAGE, parameters).all()
    changes = [
        {
            "entity": entity,
            "recordId": record_id,
            "op": "upsert" if payload else "delete",
            "version": version,
            "scopeId": unread.scope_id,
            "payload": orjson.Fragment(payload) if payload else None,
            "deletedAt": deleted_at,
        }
        for entity, record_id, version, is_visible, payload, deleted_at, _ in rows
        if is_visible
    ]
    is_full = rows and (len(rows) == max_row_count or rows[-1].page_bytes >= PAGE_STORED_BYTES)
    return Page(changes, rows[-1].version if is_full else unread.end, len(rows))
