from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class DraftJob(Base):
    """A request to the LLM. `transcript` is cleared when `draft` is stored."""

    __tablename__ = "draft_jobs"
    __table_args__ = (UniqueConstraint("user_id", "request_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    request_hash: Mapped[str]
    discipline: Mapped[str]
    transcript: Mapped[str | None]
    draft: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(index=True)
