from typing import Annotated
from uuid import UUID

from pydantic import Field

from curbnote.schemas import ApiModel, Email, Instant, Text
from curbnote.users.schemas import UserProfile

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

Code = Annotated[Text, Field(max_length=32)]


class CodeRequest(ApiModel):
    email: Email


class SignInRequest(ApiModel):
    email: Email
    device_name: Text | None = Field(default=None, max_length=100)


class VerifyRequest(SignInRequest):
    code: Code


class PasswordSignInRequest(SignInRequest):
    password: Text = Field(max_length=MAX_PASSWORD_LENGTH)


class PasswordUpdate(ApiModel):
    code: Code
    password: Text = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class SignInResponse(ApiModel):
    token: str
    user: UserProfile


class RenewedToken(ApiModel):
    token: str


class Device(ApiModel):
    id: UUID
    name: str
    signed_in_at: Instant
    last_active_at: Instant
    is_current: bool
    is_expired: bool


class DeviceList(ApiModel):
    devices: list[Device]
