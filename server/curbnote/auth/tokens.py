from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.auth.models import DeviceSession
from curbnote.errors import UnauthorizedError
from curbnote.settings import get_settings
from curbnote.users.models import User

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def start_device_session(session: Session, user: User) -> str:
    """Record a signed-in device and return its token."""
    now = clock.get_current_time()
    device_session = DeviceSession(user_id=user.id, created_at=now)
    session.add(device_session)
    session.flush()
    claims = {"sid": str(device_session.id), "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def authenticate_token(session: Session, token: str) -> User:
    try:
        claims = jwt.decode(token, load_signing_key(), [ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError("token_invalid", "token is malformed or expired") from None
    user = session.scalar(
        select(User).join(DeviceSession).where(DeviceSession.id == UUID(claims["sid"]))
    )
    if user is None:
        raise UnauthorizedError("token_invalid", "token has no device session")
    return user
