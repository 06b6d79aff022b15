from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from sqlalchemy.orm import Session

from curbnote.audit.events import Event, record_events
from curbnote.auth import codes, devices, passwords, tokens
from curbnote.auth.dependencies import CurrentDevice, CurrentUser
from curbnote.auth.schemas import (
    CodeRequest,
    DeviceList,
    PasswordSignInRequest,
    PasswordUpdate,
    RenewedToken,
    SignInRequest,
    SignInResponse,
    VerifyRequest,
)
from curbnote.auth.settings import get_auth_settings
from curbnote.auth.tasks import send_sign_in_code
from curbnote.database import DatabaseSession, run_after_commit
from curbnote.rate_limits.service import enforce_rate_limit
from curbnote.users.models import User
from curbnote.users.schemas import UserProfile
from curbnote.users.service import create_user, find_user_by_email

RATE_WINDOW = timedelta(hours=1)

router = APIRouter(tags=["auth"])


def limit_client_address(request: Request) -> None:
    host = request.client.host if request.client else ""
    limit = get_auth_settings().sign_in_hourly_limit_per_ip
    enforce_rate_limit(f"sign-in-ip:{host}", limit=limit, window=RATE_WINDOW)


def limit_email_address(method: str, email: str) -> None:
    """Each method has its own count, so that wrong passwords do not block code sign-in."""
    limit = get_auth_settings().sign_in_hourly_limit_per_email
    enforce_rate_limit(f"sign-in-{method}:{email}", limit=limit, window=RATE_WINDOW)


def complete_sign_in(session: Session, user: User, body: SignInRequest) -> SignInResponse:
    token = tokens.start_device_session(session, user, body.device_name or "")
    record_events(session, user.id, [Event(user.org_id, "signed_in", "user", user.id)])
    return SignInResponse(token=token, user=UserProfile.model_validate(user))


@router.post("/auth/code", status_code=204, dependencies=[Depends(limit_client_address)])
def request_code(body: CodeRequest, session: DatabaseSession) -> None:
    limit_email_address("code", body.email)
    code_id = codes.reserve_code(session, email=body.email)
    run_after_commit(session, lambda: send_sign_in_code.delay(str(code_id)))


@router.post("/auth/verify", dependencies=[Depends(limit_client_address)])
def verify_code(body: VerifyRequest, session: DatabaseSession) -> SignInResponse:
    codes.consume_code(session, email=body.email, code=body.code)
    user = find_user_by_email(session, body.email) or create_user(session, email=body.email)
    return complete_sign_in(session, user, body)


@router.post("/auth/password", dependencies=[Depends(limit_client_address)])
def verify_password(body: PasswordSignInRequest, session: DatabaseSession) -> SignInResponse:
    limit_email_address("password", body.email)
    user = passwords.authenticate_password(session, email=body.email, password=body.password)
    return complete_sign_in(session, user, body)


@router.put("/me/password")
def set_password(body: PasswordUpdate, session: DatabaseSession, user: CurrentUser) -> UserProfile:
    """Needs a fresh code: a stolen token must not give access that outlives its revocation."""
    codes.consume_code(session, email=user.email, code=body.code)
    passwords.change_password(session, user, body.password)
    return UserProfile.model_validate(user)


@router.delete("/me/password")
def remove_password(session: DatabaseSession, user: CurrentUser) -> UserProfile:
    passwords.change_password(session, user, None)
    return UserProfile.model_validate(user)


@router.post("/me/session/renew")
def renew_token(device: CurrentDevice) -> RenewedToken:
    return RenewedToken(token=tokens.renew_token(device.device_session))


@router.delete("/me/session", status_code=204)
def sign_out(session: DatabaseSession, device: CurrentDevice) -> None:
    session.delete(device.device_session)


@router.get("/me/devices")
def list_devices(session: DatabaseSession, device: CurrentDevice) -> DeviceList:
    return DeviceList(devices=devices.list_devices(session, device))


@router.delete("/me/devices/{deviceId}", status_code=204)
def revoke_device(
    device_id: Annotated[UUID, Path(alias="deviceId")], session: DatabaseSession, user: CurrentUser
) -> None:
    devices.revoke_device(session, user, device_id)
