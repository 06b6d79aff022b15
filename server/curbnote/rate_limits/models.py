from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from curbnote.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime]
