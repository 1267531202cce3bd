import json

import pytest
import requests

from dev.environment import LOOPBACK_HOST
from dev.polling import TIMEOUT_SECONDS
from dev.processes import build_api_command, run_process
from dev.resources import find_free_port
from tests.support.server_processes import build_environment, run_api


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


def test_failed_start_names_the_missing_variable(settings, capfd):
    environment = build_environment(settings) | {"SECRET_KEY": ""}

    with run_process(build_api_command(LOOPBACK_HOST, find_free_port()), environment) as process:
        process.wait(TIMEOUT_SECONDS)

    assert "secret_key" in capfd.readouterr().err
