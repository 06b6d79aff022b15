"""Errors that reach the client. `code` is stable; `message` never holds patient data."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from curbnote.schemas import ErrorResponse, FieldError

MAX_FIELD_ERROR_COUNT = 20


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, fields: Sequence[FieldError] = ()) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, fields=list(fields))
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class InternalError(ApiError):
    status_code = 500


class UnavailableError(ApiError):
    status_code = 503


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"retry after {retry_after_seconds} seconds")
        self.headers["Retry-After"] = str(retry_after_seconds)


def build_validation_error(errors: Iterable[Mapping[str, Any]]) -> InvalidInputError:
    """Convert pydantic's error list, leaving out the rejected values."""
    reported = list(errors)[:MAX_FIELD_ERROR_COUNT]
    paths = [".".join(str(part) for part in error["loc"]) for error in reported]
    pairs = list(zip(paths, reported, strict=True))
    return InvalidInputError(
        "invalid_input",
        "; ".join(f"{path or 'body'}: {error['msg']}" for path, error in pairs),
        [FieldError(field=path, code=error["type"]) for path, error in pairs],
    )
