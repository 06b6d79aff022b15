from sqlalchemy import select

from curbnote import clock
from curbnote.audit.models import AuditEvent
from curbnote.database import open_transaction


def advance_clock(monkeypatch, duration):
    later = clock.get_current_time() + duration
    monkeypatch.setattr(clock, "get_current_time", lambda: later)


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def request_code(client, mailbox, email):
    client.post("/auth/code", json={"email": email})
    return mailbox.get_latest_code(email)


def sign_in(client, mailbox, email, **fields):
    """Return the headers of a new device session."""
    body = {"email": email, "code": request_code(client, mailbox, email), **fields}
    return build_headers(client.post("/auth/verify", json=body).json()["token"])


def get_profile_error(client, headers):
    return client.get("/me", headers=headers).json().get("code")


def list_audit_actions(account):
    query = select(AuditEvent.action).where(AuditEvent.actor_id == account.id)
    with open_transaction() as session:
        return list(session.scalars(query))
