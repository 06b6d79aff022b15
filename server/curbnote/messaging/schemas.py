from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from curbnote.messaging.entities import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, Message, Thread
from curbnote.schemas import ApiModel, ErrorResponse, Text

MAX_THREAD_MEMBER_COUNT = 250


class ThreadCreate(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    # Derived for a direct thread (see `derive_direct_thread_id`), and random for a group.
    id: UUID
    member_ids: list[UUID] = Field(min_length=1, max_length=MAX_THREAD_MEMBER_COUNT)
    title: Text = Field(default="", max_length=MAX_TITLE_LENGTH)


class VersionedThread(Thread):
    version: int


class MessageSend(ApiModel):
    """The payload of `message:send`."""

    model_config = ConfigDict(str_strip_whitespace=True)

    thread_id: UUID
    body: Text = Field(min_length=1, max_length=MAX_BODY_LENGTH)
    client_id: Text = Field(min_length=1, max_length=64)


class VersionedMessage(Message):
    """The payload of `message:new`."""

    version: int


class MessageAck(ApiModel):
    """The payload of `message:ack`."""

    client_id: str | None
    status: Literal["sent", "failed"]
    message: VersionedMessage | None = None
    error: ErrorResponse | None = None
