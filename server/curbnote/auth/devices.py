from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.audit.events import Event, record_events
from curbnote.auth.models import DeviceSession
from curbnote.auth.schemas import Device
from curbnote.auth.tokens import TOKEN_LIFETIMES, SignedInDevice
from curbnote.database import run_after_commit
from curbnote.errors import NotFoundError
from curbnote.realtime.signals import disconnect_user
from curbnote.users.models import User

MAX_LISTED_DEVICE_COUNT = 100


def list_devices(session: Session, current: SignedInDevice) -> list[Device]:
    """Include expired sessions: their phones still hold data, and can still be revoked."""
    device_sessions = session.scalars(
        select(DeviceSession)
        .where(DeviceSession.user_id == current.user.id, DeviceSession.revoked_at.is_(None))
        .order_by(DeviceSession.id != current.device_session.id, DeviceSession.renewed_at.desc())
        .limit(MAX_LISTED_DEVICE_COUNT)
    )
    expiry_threshold = clock.get_current_time() - TOKEN_LIFETIMES["api"]
    return [
        Device(
            id=device_session.id,
            name=device_session.device_name,
            signed_in_at=device_session.created_at,
            last_active_at=device_session.renewed_at,
            is_current=device_session.id == current.device_session.id,
            is_expired=device_session.renewed_at <= expiry_threshold,
        )
        for device_session in device_sessions
    ]


def revoke_device(session: Session, user: User, device_id: UUID) -> None:
    device_session = session.get(DeviceSession, device_id)
    if device_session is None or device_session.user_id != user.id:
        raise NotFoundError("device_not_found", f"deviceId={device_id} not found")
    if device_session.revoked_at is None:
        device_session.revoked_at = clock.get_current_time()
        record_events(session, user.id, [Event(user.org_id, "device_revoked", "user", user.id)])
        run_after_commit(session, lambda: disconnect_user(user.id))
