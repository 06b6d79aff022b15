from fastapi import APIRouter

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.users import service
from curbnote.users.schemas import UserProfile, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user: CurrentUser) -> UserProfile:
    return UserProfile.model_validate(user)


@router.patch("/me")
def update_profile(body: UserUpdate, session: DatabaseSession, user: CurrentUser) -> UserProfile:
    service.update_user(session, user, body)
    return UserProfile.model_validate(user)
