import secrets
import unicodedata
from functools import cache
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy.orm import Session

from curbnote.audit.events import Event, record_events
from curbnote.errors import ApiError
from curbnote.users.models import User
from curbnote.users.service import find_user_by_email

hasher = PasswordHasher()
# Each hash allocates 64 MiB, so this bounds a process's memory during a burst of sign-ins.
hashing_semaphore = BoundedSemaphore(4)


def encode_password(password: str) -> bytes:
    """Keyboards differ in how they compose accented letters."""
    return unicodedata.normalize("NFKC", password).encode()


def hash_password(password: str) -> str:
    with hashing_semaphore:
        return hasher.hash(encode_password(password))


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_hex())


def authenticate_password(session: Session, *, email: str, password: str) -> User:
    """An unknown address and a user without a password cost one hash too, and fail alike."""
    user = find_user_by_email(session, email)
    password_hash = (user.password_hash if user else None) or get_dummy_hash()
    try:
        with hashing_semaphore:
            hasher.verify(password_hash, encode_password(password))
    except VerifyMismatchError:
        user = None
    if user is None:
        raise ApiError("password_invalid", "email and password do not match")
    return user


def change_password(session: Session, user: User, password: str | None) -> None:
    """`password=None` removes it."""
    user.password_hash = None if password is None else hash_password(password)
    record_events(session, user.id, [Event(user.org_id, "password_changed", "user", user.id)])
