"""An admin's review of the work that former members pushed after their removal."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session, aliased

from curbnote import clock
from curbnote.audit.events import Event, record_events
from curbnote.errors import NotFoundError
from curbnote.sync.apply import apply_item
from curbnote.sync.batch import open_batch
from curbnote.sync.batch_writer import write_batch
from curbnote.sync.models import QuarantinedItem, Record
from curbnote.sync.quarantine_intake import REVIEWED_ENTITIES, get_parent_key
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem
from curbnote.users.models import User

UNUSED_PARENT_LIFETIME = timedelta(days=30)


def list_items(session: Session, org_id: UUID) -> list[QuarantinedItem]:
    query = (
        select(QuarantinedItem)
        .where(QuarantinedItem.org_id == org_id, QuarantinedItem.entity.in_(REVIEWED_ENTITIES))
        .order_by(QuarantinedItem.created_at, QuarantinedItem.id)
    )
    return list(session.scalars(query))


def find_quarantined(
    session: Session, author_id: UUID, entity: str, record_id: UUID
) -> QuarantinedItem | None:
    query = select(QuarantinedItem).filter_by(
        author_id=author_id, entity=entity, record_id=record_id
    )
    return session.scalar(query.with_for_update())


def get_item(session: Session, admin: User, item_id: UUID) -> QuarantinedItem:
    item = session.get(QuarantinedItem, item_id, with_for_update=True)
    if item is None or item.org_id != admin.org_id:
        raise NotFoundError("quarantined_item_not_found", f"item_id={item_id} not found")
    return item


def list_with_ancestors(session: Session, item: QuarantinedItem) -> list[QuarantinedItem]:
    """Return `item` after the held records above it, parents first."""
    parent_key = get_parent_key(item.entity, item.payload)
    parent = parent_key and session.scalar(
        select(QuarantinedItem)
        .filter_by(author_id=item.author_id, org_id=item.org_id)
        .filter_by(entity=parent_key[0], record_id=parent_key[1])
    )
    return [*list_with_ancestors(session, parent), item] if parent else [item]


def build_push_item(item: QuarantinedItem) -> PushItem:
    return PushItem(
        id=item.id,
        entity=item.entity,
        record_id=item.record_id,
        op="upsert",
        payload=item.payload,
        base_version=item.base_version,
    )


def accept_item(session: Session, admin: User, item_id: UUID) -> None:
    """Apply the item and its held ancestors as their author, under the usual conflict rules."""
    item = get_item(session, admin, item_id)
    held_items = list_with_ancestors(session, item)
    push_items = [build_push_item(held) for held in held_items]
    batch = open_batch(session, admin, push_items)
    batch.writable_scope_ids = [item.org_id]
    # Transient, since the author's account may have been deleted.
    batch.author = User(
        id=item.author_id,
        org_id=item.org_id,
        display_name=item.author_name,
        credentials=item.author_credentials,
        discipline="other",
    )
    for held, push_item in zip(held_items, push_items, strict=True):
        apply_item(batch, push_item)
        if record := batch.created.get((held.entity, held.record_id)):
            server_fields = DEFINITIONS[held.entity].server_fields
            record.payload |= {name: held.payload[name] for name in server_fields}
        session.delete(held)
    write_batch(batch)
    events = [
        Event(row.org_id, "quarantine_accepted", row.entity, row.record_id) for row in held_items
    ]
    record_events(session, admin.id, events)


def discard_item(session: Session, admin: User, item_id: UUID) -> None:
    item = get_item(session, admin, item_id)
    session.delete(item)
    is_stored = session.get(Record, (item.record_id, item.entity)) is not None
    if (on_delete := DEFINITIONS[item.entity].on_delete) and not is_stored:
        on_delete(session, item.payload)
    event = Event(item.org_id, "quarantine_discarded", item.entity, item.record_id)
    record_events(session, admin.id, [event])


def delete_unused_parents(session: Session) -> None:
    """Delete held patients and appointments once their author has nothing left to review."""
    other = aliased(QuarantinedItem)
    has_reviewed_item = exists().where(
        other.author_id == QuarantinedItem.author_id,
        other.org_id == QuarantinedItem.org_id,
        other.entity.in_(REVIEWED_ENTITIES),
    )
    is_expired = QuarantinedItem.created_at < clock.get_current_time() - UNUSED_PARENT_LIFETIME
    session.execute(delete(QuarantinedItem).where(is_expired, ~has_reviewed_item))
