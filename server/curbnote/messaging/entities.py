from uuid import UUID

from pydantic import Field

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, PushedWrite, RecordPayload

MAX_BODY_LENGTH = 4000
MAX_TITLE_LENGTH = 100


class Thread(RecordPayload):
    org_id: UUID
    member_ids: list[UUID]
    title: Text = Field(max_length=MAX_TITLE_LENGTH)
    last_message_at: Instant | None = None


class Message(RecordPayload):
    thread_id: UUID
    sender_id: UUID
    client_id: str = ""
    body: Text = Field(min_length=1, max_length=MAX_BODY_LENGTH)
    # The server's time, strictly increasing within a thread.
    sent_at: Instant


class ThreadRead(RecordPayload):
    thread_id: UUID
    # The `sent_at` of the latest message that the user has seen.
    last_read_at: Instant


def keep_latest_read_time(write: PushedWrite) -> None:
    """A phone that was offline must not mark as unread what another phone has read since."""
    if write.stored_payload:
        write.payload["lastReadAt"] = max(
            write.payload["lastReadAt"], write.stored_payload["lastReadAt"]
        )


THREAD = EntityDefinition("thread", Thread, is_pushable=False)
MESSAGE = EntityDefinition("message", Message, is_pushable=False)
THREAD_READ = EntityDefinition("threadRead", ThreadRead, prepare_write=keep_latest_read_time)
