from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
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
    __table_args__ = (Index(None, "scope_id", "version"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
    scope_id: Mapped[UUID] = mapped_column(ForeignKey("scopes.id", ondelete="CASCADE"))
    version: Mapped[int] = mapped_column(BigInteger)
    owner_id: Mapped[UUID | None]
    # The patient or thread at the top of the parent chain; the record's own id if it has no parent.
    root_id: Mapped[UUID] = mapped_column(index=True)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    payload: Mapped[Payload] = mapped_column(JSONB)
