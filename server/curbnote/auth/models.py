from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class SignInCode(Base):
    """The latest code for an address. `code_hash` is null until the mail task creates the code."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    """One sign-in. A revoked row is kept, also after its user is deleted: it orders the wipe."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    device_name: Mapped[str] = mapped_column(server_default="")
    created_at: Mapped[datetime]
    renewed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    revoked_at: Mapped[datetime | None]
