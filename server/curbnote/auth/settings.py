from functools import cache

from curbnote.settings import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    sign_in_hourly_limit_per_ip: int = 300
    sign_in_hourly_limit_per_email: int = 10


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
