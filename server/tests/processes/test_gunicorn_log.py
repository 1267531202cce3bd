import json

import pytest
import requests

from tests.support.server_processes import run_api


@pytest.fixture(scope="module")
def log_text(migrated_app, settings, tmp_path_factory):
    """gunicorn's output for one request with a query string and one malformed request."""
    log_path = tmp_path_factory.mktemp("gunicorn") / "stderr.log"
    with log_path.open("w") as log_file, run_api(settings, stderr=log_file) as api_url:
        requests.get(f"{api_url}/requests?search=Armchair")
        requests.get(f"{api_url}/health", headers={"Armchair header": "malformed"})
    return log_path.read_text()


def test_application_and_server_lines_are_json(log_text):
    events = {json.loads(line)["event"] for line in log_text.splitlines()}

    assert {"request completed", "Invalid request"} <= events


def test_no_line_quotes_the_client(log_text):
    assert "armchair" not in log_text.lower()
