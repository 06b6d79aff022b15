from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base

Payload = dict[str, Any]


class Scope(Base):
    """The version counter of one user's or one organization's records; `id` is theirs."""

    __tablename__ = "scopes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, default=0)


class Record(Base):
    """The current state of one synchronized record of any entity."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "scope_id", "version"),
        Index(
            "ix_records_member_user_id",
            text("(payload ->> 'userId')"),
            postgresql_where=text("entity = 'member'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
    scope_id: Mapped[UUID] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"))
    version: Mapped[int] = mapped_column(BigInteger)
    # The version of the latest pushed edit. An automatic write advances only `version`.
    edit_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The author of that edit. Null if the server wrote the record, or a restore brought it back.
    editor_id: Mapped[UUID | None]
    owner_id: Mapped[UUID | None]
    # The patient or thread at the top of the parent chain; the record's own id if it has no parent.
    root_id: Mapped[UUID] = mapped_column(index=True)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    payload: Mapped[Payload] = mapped_column(JSONB)


class Epoch(Base):
    """The single row that identifies this database's history. Versions compare only within it."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    restored_at: Mapped[datetime | None]


class PushReceipt(Base):
    """The result of an applied item, which a repeat of the item receives again."""

    __tablename__ = "push_receipts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    result: Mapped[str]
    created_at: Mapped[datetime]


class QuarantinedItem(Base):
    """A former member's latest edit of one record, held for an admin. It outlives their account."""

    __tablename__ = "quarantined_items"
    __table_args__ = (UniqueConstraint("author_id", "org_id", "entity", "record_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID]
    author_name: Mapped[str]
    author_credentials: Mapped[str]
    entity: Mapped[str]
    record_id: Mapped[UUID]
    base_version: Mapped[int | None] = mapped_column(BigInteger)
    payload: Mapped[Payload] = mapped_column(JSONB)
    created_at: Mapped[datetime]
