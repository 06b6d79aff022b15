from curbnote.auth.dependencies import BearerCredentials, get_current_user
from curbnote.database import open_transaction


def require_sign_in(credentials: BearerCredentials) -> None:
    """Authenticate and release the database connection, for a slow route that needs none."""
    with open_transaction() as session:
        get_current_user(session, credentials)
