from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str]
    # Not hashed: admins can read it again, and it works only for a user signed in as `email`.
    code: Mapped[str] = mapped_column(unique=True)
    # "pending", "accepted" or "revoked". A pending invite past `expires_at` is expired.
    status: Mapped[str] = mapped_column(default="pending")
    expires_at: Mapped[datetime]
