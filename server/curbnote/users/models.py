from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    credentials: Mapped[str] = mapped_column(default="")
    discipline: Mapped[str] = mapped_column(default="other")
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id"), index=True)
    role: Mapped[str] = mapped_column(default="solo")
    billing_enabled: Mapped[bool] = mapped_column(default=False)
    theme: Mapped[str] = mapped_column(default="system")
    units: Mapped[str] = mapped_column(default="mi")
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    is_first_drive_commute: Mapped[bool] = mapped_column(default=False, server_default=false())
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
