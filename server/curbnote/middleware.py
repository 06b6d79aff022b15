import logging
import time
from dataclasses import dataclass

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from curbnote.error_handlers import build_error_response
from curbnote.errors import InternalError, PayloadTooLargeError, UnavailableError

MAX_BODY_BYTES = 5 * 1024 * 1024
# An outer bound: each upload route enforces its own, lower limit while it streams.
MAX_UPLOAD_BYTES = 64 * 1024 * 1024

MAX_CONCURRENT_REQUEST_COUNT = 200

logger = logging.getLogger(__name__)


@dataclass
class BodyLimitMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        headers = Headers(scope=scope)
        content_type = headers.get("content-type", "")
        is_upload = content_type.startswith("multipart/") or (
            scope["method"] == "PUT" and "json" not in content_type
        )
        limit = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
        error = PayloadTooLargeError("payload_too_large", f"body exceeds {limit} bytes")
        if int(headers.get("content-length", 0)) > limit:
            return await build_error_response(error)(scope, receive, send)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit:
                # FastAPI turns any other exception during body parsing into a 400.
                raise HTTPException(error.status_code, error.body.message)
            return message

        return await self.app(scope, receive_within_limit, send)


@dataclass
class LoadSheddingMiddleware:
    """Refuses a request at once when so many are running that it would only time out."""

    app: ASGIApp
    running_count: int = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] == "/health":
            return await self.app(scope, receive, send)
        if self.running_count >= MAX_CONCURRENT_REQUEST_COUNT:
            error = UnavailableError("overloaded", f"{self.running_count} requests are running")
            return await build_error_response(error)(scope, receive, send)
        self.running_count += 1
        try:
            return await self.app(scope, receive, send)
        finally:
            self.running_count -= 1


@dataclass
class RequestLogMiddleware:
    """Logs each request by its route template, and answers an unhandled error as JSON."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = time.perf_counter()
        status = None

        async def send_uncached(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                # iOS would otherwise keep replies, patient data included, in its URL cache.
                message["headers"] = [*message["headers"], (b"cache-control", b"no-store")]
            await send(message)

        failure = None
        try:
            await self.app(scope, receive, send_uncached)
        except Exception as exception:
            failure = exception
            if status is None:
                error = (
                    UnavailableError("service_unavailable", "database or broker is unavailable")
                    if isinstance(exception, OperationalError | PoolTimeoutError | BrokerError)
                    else InternalError("internal_error", "unexpected server error")
                )
                await build_error_response(error)(scope, receive, send_uncached)
        fields = {
            "method": scope["method"],
            "route": getattr(scope.get("route"), "path", None),
            "status": status,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        level = logging.ERROR if failure else logging.INFO
        return logger.log(level, "request", extra=fields, exc_info=failure)
