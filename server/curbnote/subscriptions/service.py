from datetime import datetime, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete
from sqlalchemy.orm import Session
from starlette.datastructures import URL

from curbnote import clock
from curbnote.organizations.members import lock_user
from curbnote.subscriptions.models import PlanGrant
from curbnote.subscriptions.schemas import Plan, PlanOffer, Subscription, SubscriptionStatus
from curbnote.subscriptions.settings import get_subscription_settings
from curbnote.users.models import User

TRIAL_DURATION = timedelta(days=7)
PLAN_DURATIONS: dict[Plan, relativedelta] = {
    "monthly": relativedelta(months=1),
    "annual": relativedelta(years=1),
}


def build_offer(user: User, plan: Plan, price_cents: int) -> PlanOffer:
    settings = get_subscription_settings()
    checkout_url = None
    if settings.checkout_url:
        url = URL(str(settings.checkout_url))
        checkout_url = str(url.include_query_params(plan=plan, user=user.id))
    return PlanOffer(
        plan=plan,
        price_cents=price_cents,
        currency=settings.price_currency,
        checkout_url=checkout_url,
    )


def get_subscription(session: Session, user: User) -> Subscription:
    settings = get_subscription_settings()
    now = clock.get_current_time()
    grant = session.get(PlanGrant, user.id)
    trial_ends_at = user.created_at + TRIAL_DURATION
    status: SubscriptionStatus = "trial" if now < trial_ends_at else "expired"
    if grant and now < grant.ends_at:
        status = "active"
    manage_url = settings.manage_subscription_url
    return Subscription(
        status=status,
        plan=grant.plan if grant else None,
        trial_ends_at=trial_ends_at,
        renews_at=grant.ends_at if grant else None,
        offers=[
            build_offer(user, "annual", settings.annual_price_cents),
            build_offer(user, "monthly", settings.monthly_price_cents),
        ],
        manage_url=str(manage_url) if manage_url else None,
        instructions=settings.subscribe_instructions,
    )


def grant_plan(session: Session, user: User, plan: Plan) -> datetime:
    """Add one period after any trial or paid time that remains, and return its end."""
    lock_user(session, user)
    grant = session.get(PlanGrant, user.id)
    starts_at = max(clock.get_current_time(), user.created_at + TRIAL_DURATION)
    if grant:
        starts_at = max(starts_at, grant.ends_at)
    ends_at = starts_at + PLAN_DURATIONS[plan]
    session.merge(PlanGrant(user_id=user.id, plan=plan, ends_at=ends_at))
    return ends_at


def revoke_plan(session: Session, user: User) -> None:
    session.execute(delete(PlanGrant).where(PlanGrant.user_id == user.id))
