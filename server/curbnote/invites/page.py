"""The page behind an invite link. Mail and chat apps do not make `curbnote://` links tappable."""

import html
import secrets
from pathlib import Path
from string import Template

from fastapi.responses import HTMLResponse

from curbnote.invites.settings import get_invite_settings

PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))


def build_invite_page() -> HTMLResponse:
    download_url = get_invite_settings().app_download_url
    download_hint = (
        f'No app yet? <a href="{html.escape(str(download_url))}">Get Curbnote</a>'
        if download_url
        else "No app yet? Ask the colleague who sent this link how to install it."
    )
    nonce = secrets.token_urlsafe()
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "frame-ancestors 'none'"
    )
    return HTMLResponse(
        PAGE_TEMPLATE.substitute(nonce=nonce, download_hint=download_hint),
        headers={"Content-Security-Policy": policy, "Referrer-Policy": "no-referrer"},
    )
