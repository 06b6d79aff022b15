"""Settings that every feature needs. A feature's own settings are in its `settings.py`."""

from functools import cache
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "Curbnote <no-reply@localhost>"


@cache
def get_settings() -> Settings:
    return Settings()
