from datetime import timedelta
from typing import Literal, NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.auth.models import DeviceSession
from curbnote.errors import UnauthorizedError
from curbnote.settings import get_settings
from curbnote.users.models import User

ALGORITHM = "HS256"

Audience = Literal["api", "export"]
TOKEN_LIFETIMES: dict[Audience, timedelta] = {
    "api": timedelta(days=30),
    "export": timedelta(minutes=5),
}

# Built once, because every request runs it.
SELECT_DEVICE = (
    select(DeviceSession, User).outerjoin(User).where(DeviceSession.id == bindparam("id"))
)


class SignedInDevice(NamedTuple):
    user: User
    device_session: DeviceSession


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def create_token(device_session: DeviceSession, audience: Audience = "api") -> str:
    expires_at = clock.get_current_time() + TOKEN_LIFETIMES[audience]
    claims = {"sid": str(device_session.id), "aud": audience, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def start_device_session(session: Session, user: User, device_name: str = "") -> str:
    """Record a signed-in device and return its token."""
    now = clock.get_current_time()
    device_session = DeviceSession(
        user_id=user.id, device_name=device_name, created_at=now, renewed_at=now
    )
    session.add(device_session)
    session.flush()
    return create_token(device_session)


def renew_token(device_session: DeviceSession) -> str:
    device_session.renewed_at = clock.get_current_time()
    return create_token(device_session)


def authenticate_device(session: Session, token: str, audience: Audience = "api") -> SignedInDevice:
    """The codes device_revoked and account_deleted make the phone erase its data.

    They take precedence over expiry. A missing row never causes them, since a database restored
    from a backup lacks the newest sessions.
    """
    try:
        claims = jwt.decode(
            token, load_signing_key(), [ALGORITHM], audience=audience, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("token_invalid", "token is malformed") from None
    row = session.execute(SELECT_DEVICE, {"id": UUID(claims["sid"])}).first()
    if row is None:
        raise UnauthorizedError("token_invalid", "token has no device session")
    device_session, user = row
    if device_session.user_id is None:
        raise UnauthorizedError("account_deleted", "token's user was deleted")
    if device_session.revoked_at is not None:
        raise UnauthorizedError("device_revoked", "token's device session was revoked")
    if claims["exp"] <= clock.get_current_time().timestamp():
        raise UnauthorizedError("token_expired", "token has expired")
    return SignedInDevice(user, device_session)


def authenticate_token(session: Session, token: str) -> User:
    return authenticate_device(session, token).user
