from datetime import timedelta

from fastapi import APIRouter, Depends, Request

from curbnote.auth import codes
from curbnote.auth.schemas import CodeRequest, SignInResponse, VerifyRequest
from curbnote.auth.settings import get_auth_settings
from curbnote.auth.tasks import send_sign_in_code
from curbnote.auth.tokens import start_device_session
from curbnote.database import DatabaseSession, run_after_commit
from curbnote.rate_limits.service import enforce_rate_limit
from curbnote.users.schemas import UserProfile
from curbnote.users.service import create_user, find_user_by_email

RATE_WINDOW = timedelta(hours=1)

router = APIRouter(tags=["auth"])


def limit_client_address(request: Request) -> None:
    host = request.client.host if request.client else ""
    limit = get_auth_settings().sign_in_hourly_limit_per_ip
    enforce_rate_limit(f"sign-in-ip:{host}", limit=limit, window=RATE_WINDOW)


@router.post("/auth/code", status_code=204, dependencies=[Depends(limit_client_address)])
def request_code(body: CodeRequest, session: DatabaseSession) -> None:
    limit = get_auth_settings().sign_in_hourly_limit_per_email
    enforce_rate_limit(f"sign-in-email:{body.email}", limit=limit, window=RATE_WINDOW)
    code_id = codes.reserve_code(session, email=body.email)
    run_after_commit(session, lambda: send_sign_in_code.delay(str(code_id)))


@router.post("/auth/verify", dependencies=[Depends(limit_client_address)])
def verify_code(body: VerifyRequest, session: DatabaseSession) -> SignInResponse:
    codes.consume_code(session, email=body.email, code=body.code)
    user = find_user_by_email(session, body.email) or create_user(session, email=body.email)
    token = start_device_session(session, user)
    return SignInResponse(token=token, user=UserProfile.model_validate(user))
