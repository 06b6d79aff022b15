"""A request that waited for a lock while its user or organization was deleted."""

from uuid import UUID

import pytest

from curbnote.accounts.deletion import delete_account
from curbnote.database import open_transaction
from curbnote.errors import NotFoundError
from curbnote.organizations import service
from curbnote.users.models import User


def load_then_delete_user(session, account):
    user = session.get_one(User, UUID(account.id))
    with open_transaction() as other_session:
        delete_account(other_session, other_session.get_one(User, user.id))
    return user


def test_deleted_user_is_not_found(factory):
    with open_transaction() as session:
        user = load_then_delete_user(session, factory.create_account())

        with pytest.raises(NotFoundError):
            service.create_organization(session, user, name="Harbor Rehab", kind="clinic")


def test_deleted_organization_is_not_found(factory):
    with open_transaction() as session:
        admin = load_then_delete_user(session, factory.create_account(is_admin=True))

        with pytest.raises(NotFoundError):
            service.lock_administered_organization(session, admin)
