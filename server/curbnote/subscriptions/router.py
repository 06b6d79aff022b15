from fastapi import APIRouter

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.subscriptions import service
from curbnote.subscriptions.schemas import Subscription

router = APIRouter(tags=["subscriptions"])


@router.get("/subscription")
def get_subscription(session: DatabaseSession, user: CurrentUser) -> Subscription:
    return service.get_subscription(session, user)
