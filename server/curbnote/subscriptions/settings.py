from functools import cache

from pydantic import Field, HttpUrl

from curbnote.settings import EnvironmentSettings


class SubscriptionSettings(EnvironmentSettings):
    monthly_price_cents: int = Field(default=1499, gt=0)
    annual_price_cents: int = Field(default=11999, gt=0)
    price_currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    # Opened with `plan` and `user` added to its query.
    checkout_url: HttpUrl | None = None
    manage_subscription_url: HttpUrl | None = None
    # Shown in place of a checkout when checkout_url is unset.
    subscribe_instructions: str | None = None


@cache
def get_subscription_settings() -> SubscriptionSettings:
    return SubscriptionSettings()
