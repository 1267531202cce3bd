"""Reads request bodies, up to a size limit."""

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

MAX_JSON_BYTES = 64 * 1024


def read_body(max_bytes: int) -> bytes:
    # Werkzeug truncates a chunked body at this limit, so one more byte reveals an oversized one.
    request.max_content_length = max_bytes + 1
    body = request.get_data()
    if len(body) > max_bytes:
        raise RequestEntityTooLarge
    return body


def buffer_json_body() -> None:
    """Run before authentication, so that a slow client does not hold a database connection."""
    if request.is_json:
        read_body(MAX_JSON_BYTES)
