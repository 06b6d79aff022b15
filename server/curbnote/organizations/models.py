from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    kind: Mapped[str]
    owner_id: Mapped[UUID]
    billing_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
