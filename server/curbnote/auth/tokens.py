from collections.abc import Sequence
from datetime import timedelta
from typing import Any, Literal, NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import Row, bindparam, select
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

DEVICE_STATE_COLUMNS = (DeviceSession.user_id, DeviceSession.revoked_at)
# Built once, because every request runs it.
SELECT_DEVICE = (
    select(DeviceSession, User, *DEVICE_STATE_COLUMNS)
    .outerjoin(User)
    .where(DeviceSession.id == bindparam("id"))
)


class Claims(NamedTuple):
    device_session_id: UUID
    expiry_timestamp: int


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


def decode_token(token: str, audience: Audience = "api") -> Claims:
    try:
        claims = jwt.decode(
            token, load_signing_key(), [ALGORITHM], audience=audience, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("token_invalid", "token is malformed") from None
    return Claims(UUID(claims["sid"]), claims["exp"])


def check_device_session(claims: Claims, rows: Sequence[Row[*tuple[Any, ...]]]) -> None:
    """`rows` is the result of a query for the DEVICE_STATE_COLUMNS of the token's session.

    The codes device_revoked and account_deleted make the phone erase its data, and take precedence
    over expiry. A missing row never causes them, since a database restored from a backup lacks
    the newest sessions.
    """
    if not rows:
        raise UnauthorizedError("token_invalid", "token has no device session")
    if rows[0].user_id is None:
        raise UnauthorizedError("account_deleted", "token's user was deleted")
    if rows[0].revoked_at is not None:
        raise UnauthorizedError("device_revoked", "token's device session was revoked")
    if claims.expiry_timestamp <= clock.get_current_time().timestamp():
        raise UnauthorizedError("token_expired", "token has expired")


def authenticate_device(session: Session, token: str, audience: Audience = "api") -> SignedInDevice:
    claims = decode_token(token, audience)
    rows = session.execute(SELECT_DEVICE, {"id": claims.device_session_id}).all()
    check_device_session(claims, rows)
    return SignedInDevice(rows[0].User, rows[0].DeviceSession)


def authenticate_token(session: Session, token: str) -> User:
    return authenticate_device(session, token).user
