from uuid import UUID

from sqlalchemy.exc import OperationalError

from curbnote.database import open_transaction
from curbnote.invites.models import Invite
from curbnote.invites.schemas import InviteDetails
from curbnote.invites.service import INVITE_LIFETIME
from curbnote.mail import send_mail
from curbnote.organizations.models import Organization
from curbnote.worker import celery_app


@celery_app.task(autoretry_for=(OSError, OperationalError), retry_backoff=True, max_retries=8)
def send_invite_mail(invite_id: str) -> None:
    with open_transaction() as session:
        invite = session.get(Invite, UUID(invite_id))
        if invite is None or invite.status != "pending":
            return
        # A header cannot contain a line break.
        name = " ".join(session.get_one(Organization, invite.org_id).name.split())
    send_mail(
        recipient=invite.email,
        subject=f"Join {name} on Curbnote",
        body=(
            f"You're invited to join {name} on Curbnote.\n\n"
            f"Open this link on your phone:\n{InviteDetails.model_validate(invite).link}\n\n"
            f"Or sign in to Curbnote as {invite.email}, choose Join an organization\n"
            f"and enter the code {invite.code}\n\n"
            f"The invite works once, for {INVITE_LIFETIME.days} days.\n"
        ),
    )
