from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class PlanGrant(Base):
    """A user's paid period. The trial needs no row: it runs from `users.created_at`."""

    __tablename__ = "plan_grants"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    plan: Mapped[str]
    ends_at: Mapped[datetime]
