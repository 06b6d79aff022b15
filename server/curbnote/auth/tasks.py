from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import OperationalError

from curbnote import clock
from curbnote.auth.codes import issue_code
from curbnote.auth.models import DeviceSession, SignInCode
from curbnote.database import open_transaction
from curbnote.mail import send_mail
from curbnote.rate_limits.models import RateLimitWindow
from curbnote.worker import celery_app

# Longer than a token's lifetime: a lost phone can be revoked for as long as its row exists.
UNUSED_SESSION_RETENTION = timedelta(days=365)


@celery_app.task(autoretry_for=(OSError, OperationalError), retry_backoff=True, max_retries=5)
def send_sign_in_code(code_id: str) -> None:
    """Create the code here, so that it never passes through the broker."""
    with open_transaction() as session:
        query = select(SignInCode).where(SignInCode.id == UUID(code_id)).with_for_update()
        sign_in_code = session.scalar(query)
        if sign_in_code is None:
            return
        code = issue_code(sign_in_code)
    send_mail(
        recipient=sign_in_code.email,
        subject="Your Curbnote code",
        body=(
            f"Your Curbnote code is {code}\n\n"
            "It works once, for 10 minutes. If you didn't ask for it, ignore this message.\n"
        ),
    )


@celery_app.task
def remove_expired_sign_in_data() -> None:
    now = clock.get_current_time()
    with open_transaction() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    with open_transaction() as session:
        session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= now))
    with open_transaction() as session:
        session.execute(
            delete(DeviceSession).where(
                DeviceSession.revoked_at.is_(None),
                DeviceSession.renewed_at <= now - UNUSED_SESSION_RETENTION,
            )
        )
