from pydantic import Field

from curbnote.schemas import ApiModel, Email, Text
from curbnote.users.schemas import UserProfile


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Text = Field(max_length=32)


class SignInResponse(ApiModel):
    token: str
    user: UserProfile
