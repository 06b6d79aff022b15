from typing import Literal

from curbnote.schemas import ApiModel, Instant

Plan = Literal["monthly", "annual"]
SubscriptionStatus = Literal["trial", "active", "expired"]


class PlanOffer(ApiModel):
    plan: Plan
    price_cents: int
    currency: str
    checkout_url: str | None


class Subscription(ApiModel):
    status: SubscriptionStatus
    # The current plan, or the last one when the status is "expired".
    plan: Plan | None
    trial_ends_at: Instant
    renews_at: Instant | None
    offers: list[PlanOffer]
    manage_url: str | None
    instructions: str | None
