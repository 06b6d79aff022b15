from functools import cache

from pydantic import HttpUrl

from curbnote.settings import EnvironmentSettings


class InviteSettings(EnvironmentSettings):
    # The address at which phones reach this server. Invite links start with it.
    public_url: HttpUrl = HttpUrl("http://localhost:8000")
    # Where the invite page sends someone who does not have the app.
    app_download_url: HttpUrl | None = None


@cache
def get_invite_settings() -> InviteSettings:
    return InviteSettings()
