from uuid import UUID

from sqlalchemy import select

from curbnote.auth.codes import issue_code
from curbnote.auth.models import SignInCode
from curbnote.database import open_transaction
from curbnote.mail import send_mail
from curbnote.worker import celery_app


@celery_app.task(autoretry_for=(OSError,), retry_backoff=True, max_retries=5)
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
