from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from curbnote.auth.tokens import SignedInDevice, authenticate_device
from curbnote.database import DatabaseSession
from curbnote.errors import ForbiddenError, UnauthorizedError
from curbnote.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def require_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError("token_missing", "Authorization header has no Bearer token")
    return credentials.credentials


def get_current_device(session: DatabaseSession, credentials: BearerCredentials) -> SignedInDevice:
    return authenticate_device(session, require_token(credentials))


CurrentDevice = Annotated[SignedInDevice, Depends(get_current_device)]


def get_current_user(session: DatabaseSession, credentials: BearerCredentials) -> User:
    return get_current_device(session, credentials).user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_admin(user: CurrentUser) -> User:
    if user.role != "admin":
        raise ForbiddenError("admin_required", f"role={user.role} is not admin")
    return user


OrgAdmin = Annotated[User, Depends(require_admin)]
