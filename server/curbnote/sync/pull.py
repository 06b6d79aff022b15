from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote.errors import InvalidInputError
from curbnote.messaging.visibility import build_visibility_filter
from curbnote.sync.models import Record
from curbnote.sync.records import list_scope_ids
from curbnote.sync.schemas import Change, PullResponse
from curbnote.users.models import User

PAGE_SIZE = 1000
CURSOR_ADAPTER = TypeAdapter(dict[UUID, int])


def pull_changes(session: Session, user: User, since: str) -> PullResponse:
    try:
        versions = CURSOR_ADAPTER.validate_json(since or "{}")
    except ValidationError:
        raise InvalidInputError("cursor_invalid", "since is not a cursor") from None
    records: list[Record] = []
    for scope_id in list_scope_ids(user):
        query = (
            select(Record)
            .where(Record.scope_id == scope_id, Record.version > versions.get(scope_id, 0))
            .where(build_visibility_filter(user))
            .order_by(Record.version)
            .limit(PAGE_SIZE - len(records))
        )
        records += session.scalars(query)
    versions |= {record.scope_id: record.version for record in records}
    changes = [
        Change(
            entity=record.entity,
            record_id=record.id,
            op="delete" if record.is_deleted else "upsert",
            version=record.version,
            payload=None if record.is_deleted else record.payload,
        )
        for record in records
    ]
    cursor = CURSOR_ADAPTER.dump_json(versions).decode()
    return PullResponse(changes=changes, cursor=cursor, has_more=len(records) == PAGE_SIZE)
