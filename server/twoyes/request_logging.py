"""One log line per HTTP request, with a request id that its other lines share."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_started_at = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "request completed",
        extra={
            "method": request.method,
            # The route pattern, because a path or a query string can hold text that a user typed.
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000, 1),
        },
    )
    return response
