from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class AuditEvent(Base):
    """Holds ids only, so it can outlive its subjects. A trigger refuses updates and deletes."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "org_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    occurred_at: Mapped[datetime]
    actor_id: Mapped[UUID]
    org_id: Mapped[UUID | None]
    action: Mapped[str]
    entity: Mapped[str | None]
    record_id: Mapped[UUID | None]
