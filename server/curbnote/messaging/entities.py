from uuid import UUID

from pydantic import Field

from curbnote.schemas import Instant, Text
from curbnote.sync.definition import EntityDefinition, RecordPayload


class Thread(RecordPayload):
    org_id: UUID
    member_ids: list[UUID]
    title: Text = Field(max_length=100)
    last_message_at: Instant | None = None


class Message(RecordPayload):
    thread_id: UUID
    sender_id: UUID
    body: Text = Field(min_length=1, max_length=4000)
    sent_at: Instant


class ThreadRead(RecordPayload):
    thread_id: UUID
    last_read_at: Instant


THREAD = EntityDefinition("thread", Thread, is_pushable=False)
MESSAGE = EntityDefinition("message", Message, is_pushable=False)
THREAD_READ = EntityDefinition("threadRead", ThreadRead)
