"""Receives a multipart body with one file, enforcing a size limit while it streams."""

from collections.abc import AsyncGenerator, AsyncIterator, Callable
from typing import Annotated, Any

from fastapi import Depends, Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from curbnote.auth.dependencies import BearerCredentials, get_current_user
from curbnote.database import open_transaction
from curbnote.errors import InvalidInputError, PayloadTooLargeError

# Boundaries and part headers.
MULTIPART_OVERHEAD_BYTES = 4096

FILE_REQUEST_SCHEMA: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


def check_credentials(credentials: BearerCredentials) -> None:
    """Authenticate in a transaction of its own, so that a slow upload holds no connection."""
    with open_transaction() as session:
        get_current_user(session, credentials)


def build_size_error(max_bytes: int) -> PayloadTooLargeError:
    return PayloadTooLargeError("file_too_large", f"file is larger than max_bytes={max_bytes}")


async def stream_body(request: Request, max_file_bytes: int) -> AsyncGenerator[bytes, None]:
    max_body_bytes = max_file_bytes + MULTIPART_OVERHEAD_BYTES
    if int(request.headers.get("Content-Length", 0)) > max_body_bytes:
        raise build_size_error(max_file_bytes)
    byte_count = 0
    async for chunk in request.stream():
        byte_count += len(chunk)
        if byte_count > max_body_bytes:
            raise build_size_error(max_file_bytes)
        yield chunk


def build_file_dependency(max_bytes: int) -> Callable[..., AsyncIterator[UploadFile]]:
    """Declare the dependency before `CurrentUser`, which takes a database connection."""

    async def receive_file(
        request: Request, _credentials: Annotated[None, Depends(check_credentials)]
    ) -> AsyncIterator[UploadFile]:
        if not request.headers.get("Content-Type", "").startswith("multipart/form-data"):
            raise InvalidInputError("file_missing", "Content-Type is not multipart/form-data")
        parser = MultiPartParser(request.headers, stream_body(request, max_bytes), max_files=1)
        try:
            form = await parser.parse()
        except (MultiPartException, ClientDisconnect):
            raise InvalidInputError("file_missing", "multipart body is malformed") from None
        try:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidInputError("file_missing", "body has no file part with name=file")
            if (file.size or 0) > max_bytes:
                raise build_size_error(max_bytes)
            yield file
        finally:
            await form.close()

    return receive_file
