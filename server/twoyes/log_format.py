"""JSON log lines for every process, without codes, tokens, addresses or request text."""

import os
import traceback
from collections.abc import Iterator
from logging import LogRecord
from typing import Any

import structlog
from flask import g, has_request_context
from structlog.typing import EventDict

# Not a field of Settings, because gunicorn configures logging before it loads the application.
LOG_LEVEL = (os.environ.get("LOG_LEVEL") or "INFO").upper()
GUNICORN_INVALID_REQUEST_MESSAGE = "Invalid request"


def _redact_record(record: LogRecord) -> bool:
    """Remove user data that libraries put into a message. Keeps every record."""
    if record.exc_info:
        # Next to an exception, Celery interpolates its message, and Flask and gunicorn the URL.
        record.msg = record.msg if isinstance(record.msg, str) else "unhandled exception"
        record.args = ()
    elif str(record.msg).startswith(GUNICORN_INVALID_REQUEST_MESSAGE):
        # The rest is the client's IP address and the malformed request line or header.
        record.msg = GUNICORN_INVALID_REQUEST_MESSAGE
        record.args = ()
    return True


def _add_request_id(_logger: object, _level: str, event: EventDict) -> EventDict:
    if has_request_context():
        event["request_id"] = g.get("request_id")
    return event


def _add_exceptions(_logger: object, _level: str, event: EventDict) -> EventDict:
    if exception_info := event.pop("exc_info", None):
        exception = traceback.TracebackException(*exception_info, lookup_lines=False)
        event["exceptions"] = list(_describe_exception_chain(exception))
    return event


def _describe_exception_chain(
    exception: traceback.TracebackException | None,
) -> Iterator[dict[str, object]]:
    """Yield types and stack frames only: database, SMTP and validation messages quote input."""
    while exception and exception.exc_type:
        yield {
            "type": f"{exception.exc_type.__module__}.{exception.exc_type.__qualname__}",
            "frames": [
                f"{frame.filename}:{frame.lineno} {frame.name}" for frame in exception.stack
            ],
        }
        exception = exception.__cause__ or exception.__context__


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "processors": [
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
                _add_request_id,
                _add_exceptions,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        }
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "filters": [_redact_record],
            "formatter": "json",
        }
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "twoyes": {"level": LOG_LEVEL},
        "gunicorn.error": {"level": LOG_LEVEL, "handlers": [], "propagate": True},
    },
}
