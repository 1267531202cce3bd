import json
import logging
from copy import deepcopy
from io import StringIO
from logging.config import dictConfig
from unittest.mock import ANY, patch

import pytest

from tests.support.api_client import pluck
from tests.support.smtp_servers import run_refusing_smtp_server
from twoyes.log_format import LOGGING_CONFIG
from twoyes.purchase_requests.tasks import resume_expired_pauses


def parse_lines(log_output):
    return [json.loads(line) for line in log_output.getvalue().splitlines()]


@pytest.fixture
def log_output(monkeypatch):
    """Everything that the production logging configuration writes."""
    monkeypatch.setattr(logging.root, "handlers", [])
    output = StringIO()
    config = deepcopy(LOGGING_CONFIG)
    config["handlers"]["stderr"]["stream"] = output
    dictConfig(config)
    return output


@pytest.fixture
def failed_response(requester, log_output):
    """The response of a route that raises an exception with a request's title as its message."""
    with patch("twoyes.purchase_requests.queries.list_requests", side_effect=KeyError("Armchair")):
        return requester.get("/requests", state="open")


def test_request_is_logged_without_its_token_or_query(requester, log_output):
    response = requester.get("/requests", state="closed", search="Armchair")

    assert parse_lines(log_output) == [
        {
            "timestamp": ANY,
            "level": "info",
            "logger": "twoyes.request_logging",
            "event": "request completed",
            "request_id": response.headers["X-Request-Id"],
            "method": "GET",
            "route": "/requests",
            "status": 200,
            "duration_ms": ANY,
        }
    ]


def test_unknown_path_is_not_logged(client, log_output):
    client.get("/join/K7M4QX")

    assert pluck(parse_lines(log_output), "route") == [None]


def test_exception_line_has_the_request_id(failed_response, log_output):
    assert parse_lines(log_output)[0]["request_id"] == failed_response.headers["X-Request-Id"]


def test_exception_is_logged_with_its_type_and_frames(failed_response, log_output):
    [exception] = parse_lines(log_output)[0]["exceptions"]

    assert exception["type"] == "builtins.KeyError"
    assert "purchase_requests/routes.py" in "".join(exception["frames"])


def test_exception_message_is_not_logged(failed_response, log_output):
    assert "Armchair" not in log_output.getvalue()


def test_refused_recipient_is_logged_without_the_address(build_app, log_output):
    with run_refusing_smtp_server("550 <robin@example.com> is unknown") as port:
        client = build_app(mail_port=port).test_client()
        client.post("/auth/code", json={"email": "robin@example.com"})

    assert "smtplib.SMTPRecipientsRefused" in log_output.getvalue()
    assert "robin@example.com" not in log_output.getvalue()


def test_task_failure_is_logged_without_its_message(app, log_output):
    failure = KeyError("Armchair")

    with patch("twoyes.purchase_requests.pauses.resume_expired_pauses", side_effect=failure):
        resume_expired_pauses.apply()

    assert "builtins.KeyError" in log_output.getvalue()
    assert "Armchair" not in log_output.getvalue()
