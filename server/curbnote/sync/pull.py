from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import Connection, Integer, Text, bindparam, case, cast, func, or_, select

from curbnote.auth.models import DeviceSession
from curbnote.auth.tokens import DEVICE_STATE_COLUMNS, check_device_session, decode_token
from curbnote.messaging.visibility import build_visibility_filter
from curbnote.sync.cursor import decode_cursor, encode_cursor
from curbnote.sync.id_arrays import ANY_ID, format_id_array
from curbnote.sync.models import Epoch, Record, Scope
from curbnote.sync.records import select_joined_org_ids
from curbnote.users.models import User

# Both limits count hidden rows too, so they bound the work of a request as well as its reply.
PAGE_ROW_COUNT = 1000
PAGE_STORED_BYTES = 2_000_000

# One row for each scope of the token's user.
SELECT_COUNTERS = (
    select(
        *DEVICE_STATE_COLUMNS,
        Scope.id.label("scope_id"),
        Scope.version,
        select(Epoch.id).scalar_subquery().label("epoch"),
        func.array(select_joined_org_ids(cast(User.id, Text)).scalar_subquery()).label("org_ids"),
    )
    .outerjoin_from(DeviceSession, User)
    .outerjoin(Scope, Scope.id.in_([User.id, User.org_id]))
    .where(DeviceSession.id == bindparam("id"))
)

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


class Reader(NamedTuple):
    user_id: UUID
    scope_ids: list[UUID]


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


def pull_changes(connection: Connection, token: str, since: str) -> bytes:
    """Return a PullResponse as JSON. Payloads pass through as PostgreSQL's text, unparsed."""
    claims = decode_token(token)
    rows = connection.execute(SELECT_COUNTERS, {"id": claims.device_session_id}).all()
    check_device_session(claims, rows)
    epoch, joined_org_ids = rows[0].epoch, rows[0].org_ids
    cursor_versions = decode_cursor(since, epoch)
    # Every version up to a committed counter is committed, so a page may end at the counter.
    counters = {row.scope_id: row.version for row in rows}
    reader = Reader(rows[0].user_id, list(counters))

    changes: list[dict[str, Any]] = []
    versions: dict[UUID, int] = {}
    row_budget = PAGE_ROW_COUNT
    for scope_id, counter in counters.items():
        versions[scope_id] = min(cursor_versions.get(scope_id, 0), counter)
        if versions[scope_id] < counter and row_budget > 0:
            unread = VersionRange(scope_id, versions[scope_id], counter)
            page = read_page(connection, reader, unread, row_budget)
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
            "revokedScopes": sorted({*joined_org_ids, *cursor_versions}.difference(counters)),
            "remainingCount": remaining_count,
        }
    )


def read_page(
    connection: Connection, reader: Reader, unread: VersionRange, max_row_count: int
) -> Page:
    """Read the longest prefix of `unread` that fits a page."""
    parameters = unread._asdict() | {
        "max_row_count": max_row_count,
        "ids": format_id_array(reader.scope_ids),
        "member_ids": [str(reader.user_id)],
    }
    rows = connection.execute(SELECT_PAGE, parameters).all()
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
