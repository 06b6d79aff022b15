from pydantic import Field

from curbnote.schemas import ApiModel


class CodeSearchRequest(ApiModel):
    text: str = Field(max_length=200)


class DiagnosisCode(ApiModel):
    code: str
    description: str


class CodeSearchResponse(ApiModel):
    codes: list[DiagnosisCode]
