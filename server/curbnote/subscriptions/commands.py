from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.orm import Session

from curbnote.database import open_transaction
from curbnote.subscriptions import service
from curbnote.subscriptions.schemas import Plan
from curbnote.users.models import User
from curbnote.users.service import find_user_by_email

AccountArgument = Annotated[str, typer.Argument(help="The user's e-mail address or id.")]

commands = typer.Typer()


def get_user(session: Session, account: str) -> User:
    try:
        user = session.get(User, UUID(account))
    except ValueError:
        user = find_user_by_email(session, account.strip().lower())
    if user is None:
        raise typer.BadParameter(f"no user has the e-mail address or id {account}")
    return user


@commands.command("grant-plan")
def grant_plan(account: AccountArgument, plan: Plan) -> None:
    """Add one paid month or year to an account."""
    with open_transaction() as session:
        user = get_user(session, account)
        ends_at = service.grant_plan(session, user, plan)
    typer.echo(f"{user.email} has the {plan} plan until {ends_at:%Y-%m-%d}")


@commands.command("revoke-plan")
def revoke_plan(account: AccountArgument) -> None:
    """End an account's paid period now."""
    with open_transaction() as session:
        user = get_user(session, account)
        service.revoke_plan(session, user)
    typer.echo(f"{user.email} has no plan")
