"""One-time sign-in codes."""

import hmac
import re
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.auth.models import SignInCode
from curbnote.errors import ApiError, RateLimitError
from curbnote.hashing import compute_keyed_hash
from curbnote.rate_limits.service import enforce_rate_limit

CODE_DIGIT_COUNT = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def reserve_code(session: Session, *, email: str) -> UUID:
    """Replace the address's code with an unissued one, and return its id."""
    code_id = uuid4()
    values = {
        "id": code_id,
        "code_hash": None,
        "expires_at": clock.get_current_time() + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code_id


def issue_code(sign_in_code: SignInCode) -> str:
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    sign_in_code.code_hash = compute_keyed_hash(f"{sign_in_code.id}:{code}")
    return code


def consume_code(session: Session, *, email: str, code: str) -> None:
    stored = session.get(SignInCode, email, with_for_update=True)
    if stored is None or stored.expires_at <= clock.get_current_time():
        raise ApiError("code_expired", "email has no unexpired, unused code")
    try:
        enforce_rate_limit(f"code:{stored.id}", limit=MAX_ATTEMPT_COUNT, window=CODE_LIFETIME)
    except RateLimitError:
        raise ApiError("code_locked", f"code had {MAX_ATTEMPT_COUNT} failed attempts") from None
    digits = re.sub(r"[\s-]", "", code)
    if not hmac.compare_digest(stored.code_hash or "", compute_keyed_hash(f"{stored.id}:{digits}")):
        raise ApiError("code_invalid", "code does not match")
    session.delete(stored)
