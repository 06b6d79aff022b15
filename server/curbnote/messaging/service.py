from collections.abc import Iterable
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.auth.models import DeviceSession
from curbnote.errors import InvalidInputError, NotFoundError
from curbnote.messaging.entities import Message, Thread
from curbnote.messaging.schemas import MessageSend, ThreadCreate, VersionedMessage, VersionedThread
from curbnote.organizations.members import derive_member_id
from curbnote.organizations.service import require_org_id
from curbnote.realtime.signals import suppress_signal
from curbnote.sync.models import Record
from curbnote.sync.records import lock_scopes, mark_scopes_changed, publish_record, save_records
from curbnote.users.models import User

# Built once: constructing a statement costs more than PostgreSQL takes to run it.
SELECT_RECORDS = select(Record).where(Record.id.in_(bindparam("ids")))
SELECT_MEMBER_DEVICES = (
    select(DeviceSession.id, User.id)
    .join(User)
    .where(User.id.in_(bindparam("user_ids")), User.org_id == bindparam("org_id"))
    .where(DeviceSession.revoked_at.is_(None))
)


class Delivery(NamedTuple):
    message: VersionedMessage
    # The signed-in devices of the thread's current members. Empty for a repeated clientId.
    device_session_ids: list[UUID]


def derive_direct_thread_id(org_id: UUID, member_ids: Iterable[UUID]) -> UUID:
    """Two colleagues who each start a conversation offline get the same thread."""
    return uuid5(org_id, f"thread:{','.join(sorted(map(str, member_ids)))}")


def build_not_found_error(thread_id: UUID) -> NotFoundError:
    return NotFoundError("thread_not_found", f"caller is not a member of threadId={thread_id}")


def is_thread_member(record: Record, user: User) -> bool:
    return record.scope_id == user.org_id and str(user.id) in record.payload["memberIds"]


def validate_new_thread(session: Session, thread: Thread) -> None:
    # Checks member records, not users: a colleague may leave while the phone is offline.
    record_ids = [derive_member_id(thread.org_id, user_id) for user_id in thread.member_ids]
    query = select(Record.id).where(Record.id.in_(record_ids), Record.entity == "member")
    if len(record_ids) < 2 or len(session.scalars(query).all()) < len(record_ids):
        raise InvalidInputError("members_invalid", "memberIds must name colleagues of the caller")
    # Otherwise a third person could take a direct thread's id, and read what is sent to it.
    if thread.id.version != 4 and thread.id != derive_direct_thread_id(
        thread.org_id, thread.member_ids
    ):
        raise InvalidInputError("thread_id_invalid", "id is neither random nor from memberIds")


def create_thread(session: Session, user: User, request: ThreadCreate) -> VersionedThread:
    """Repeating an id returns the stored thread."""
    org_id = require_org_id(user)
    lock_scopes(session, [org_id])
    record = session.get(Record, (request.id, "thread"))
    if record is None:
        thread = Thread(
            id=request.id,
            org_id=org_id,
            member_ids=sorted({user.id, *request.member_ids}),
            title=request.title,
            updated_at=clock.get_current_time(),
        )
        validate_new_thread(session, thread)
        record = publish_record(session, "thread", thread, scope_id=org_id)
        suppress_signal(session, org_id)
        mark_scopes_changed(session, thread.member_ids)
    elif not is_thread_member(record, user):
        raise build_not_found_error(request.id)
    return VersionedThread(**record.payload, version=record.version)


def append_message(session: Session, thread_record: Record, message: Message) -> Record:
    previous_time = Thread.model_validate(thread_record.payload).last_message_at
    if previous_time:
        message.sent_at = max(message.sent_at, previous_time + timedelta(milliseconds=1))
    record = Record(
        id=message.id,
        entity="message",
        scope_id=thread_record.scope_id,
        owner_id=message.sender_id,
        root_id=message.thread_id,
        payload=message.model_dump(mode="json"),
    )
    sent_at = record.payload["sentAt"]
    with session.no_autoflush:
        thread_record.payload = thread_record.payload | {
            "lastMessageAt": sent_at,
            "updatedAt": sent_at,
        }
        save_records(session, [thread_record, record])
    # The thread's members get `message:new`, and nobody else has anything to pull.
    suppress_signal(session, record.scope_id)
    return record


def send_message(session: Session, user: User, request: MessageSend) -> Delivery:
    """Store the message once, however often its clientId is sent."""
    org_id = require_org_id(user)
    lock_scopes(session, [org_id])
    message_id = uuid5(user.id, f"message:{request.client_id}")
    rows = session.scalars(SELECT_RECORDS, {"ids": [request.thread_id, message_id]})
    records = {(record.entity, record.id): record for record in rows}
    thread_record = records.get(("thread", request.thread_id))
    if thread_record is None or not is_thread_member(thread_record, user):
        raise build_not_found_error(request.thread_id)
    # A removal holds the same scope lock, so this reads the membership as it is at commit.
    parameters = {"user_ids": thread_record.payload["memberIds"], "org_id": org_id}
    user_ids_by_device = dict(session.execute(SELECT_MEMBER_DEVICES, parameters).all())
    if user.id not in user_ids_by_device.values():
        raise build_not_found_error(request.thread_id)
    if stored := records.get(("message", message_id)):
        return Delivery(VersionedMessage(**stored.payload, version=stored.version), [])
    now = clock.get_current_time()
    message = Message(
        **request.model_dump(), id=message_id, sender_id=user.id, sent_at=now, updated_at=now
    )
    record = append_message(session, thread_record, message)
    return Delivery(
        VersionedMessage(**record.payload, version=record.version), list(user_ids_by_device)
    )
