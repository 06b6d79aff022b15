from functools import cache

from pydantic import Field, HttpUrl, SecretStr

from curbnote.settings import EnvironmentSettings


class DraftingSettings(EnvironmentSettings):
    draft_hourly_limit_per_user: int = 5000
    llm_url: HttpUrl | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: float = Field(default=120, gt=0)


@cache
def get_drafting_settings() -> DraftingSettings:
    return DraftingSettings()
