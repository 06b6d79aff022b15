"""JSON logs on standard error. An exception is logged by type and stack, never by message,
because the messages of validation and database errors quote the rejected values."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from curbnote.settings import get_settings

LOGGERS_WITH_OWN_HANDLER = (
    "uvicorn",
    "uvicorn.access",
    "uvicorn.error",
    "engineio.server",
    "socketio.server",
)


def remove_exception_text(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    event.pop("exc_info", None)
    if record.exc_info and record.exc_info[0]:
        error_type, _error, stack = record.exc_info
        # Celery passes the exception's text as a formatting argument, so keep the template only.
        event["event"] = str(record.msg)
        event["error_type"] = error_type.__name__
        event["stack"] = [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(stack)
        ]
    return event


def build_log_formatter() -> logging.Formatter:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
        structlog.processors.TimeStamper(fmt="iso"),
        remove_exception_text,
    ]
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=processors, processor=structlog.processors.JSONRenderer()
    )


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(build_log_formatter())
    # Libraries stay at WARNING: at INFO, the HTTP client logs the addresses that it geocodes.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("curbnote").setLevel(get_settings().log_level)
    for name in LOGGERS_WITH_OWN_HANDLER:
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.setLevel(logging.WARNING)
        logger.propagate = True
