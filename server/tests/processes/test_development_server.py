"""`python -m dev`, which runs the API, the Celery worker and beat together."""

import os
import re
import subprocess
import sys
from dataclasses import dataclass

import pytest
import requests

from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY
from dev.polling import wait_for_api
from dev.processes import run_process
from dev.resources import find_free_port
from tests.support.api_client import pluck

DEV_COMMAND = [sys.executable, "-m", "dev", "--temporary"]


@dataclass
class DevelopmentServer:
    api_url: str
    tools_url: str

    def get_latest_message(self, email):
        return requests.get(f"{self.tools_url}/messages", {"to": email}).json()["items"][0]

    def sign_in(self, email):
        """Return the headers of a new session."""
        requests.post(f"{self.api_url}/auth/code", json={"email": email})
        [code] = re.findall(r"\d{6}", self.get_latest_message(email)["text"])
        response = requests.post(f"{self.api_url}/auth/verify", json={"email": email, "code": code})
        return {"Authorization": f"Bearer {response.json()['token']}"}

    def list_open_requests(self, headers):
        return requests.get(f"{self.api_url}/requests?state=open", headers=headers).json()["items"]


@pytest.fixture(scope="module")
def server():
    """A development server with the demo couple."""
    api_port, tools_port = find_free_port(), find_free_port()
    command = [*DEV_COMMAND, f"--api-port={api_port}", f"--tools-port={tools_port}"]
    with run_process(command, {"API_HOST": LOOPBACK_HOST}):
        server = DevelopmentServer(wait_for_api(api_port), f"http://{LOOPBACK_HOST}:{tools_port}")
        requests.post(f"{server.tools_url}/demo-couple").raise_for_status()
        yield server


def test_demo_couple_is_created_once(server):
    requests.post(f"{server.tools_url}/demo-couple")

    open_requests = server.list_open_requests(server.sign_in("alex@example.com"))

    assert pluck(open_requests, "status") == ["pending", "paused", "compromise_proposed"]


def test_backdated_notification_is_emailed(server):
    headers = server.sign_in("alex@example.com")
    request_url = f"{server.api_url}/requests/{server.list_open_requests(headers)[0]['id']}"
    requests.post(f"{request_url}/comments", json={"note": "Which colour?"}, headers=headers)

    requests.post(
        f"{server.tools_url}/notifications/backdate",
        json={"email": "sam@example.com", "seconds": 31},
    )

    message = server.get_latest_message("sam@example.com")
    assert message["subject"] == "Alex added a note to a request"


@pytest.mark.parametrize(
    ("variable_name", "scheme", "expected_start"),
    [
        ("DATABASE_URL", "postgresql", "Cannot connect to PostgreSQL."),
        ("REDIS_URL", "redis", "Cannot connect to Redis."),
    ],
)
def test_unreachable_service_is_named_in_one_line(variable_name, scheme, expected_start):
    environment = os.environ | {variable_name: f"{scheme}://{LOOPBACK_HOST}:{find_free_port()}"}

    result = subprocess.run(
        DEV_COMMAND, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )

    [line] = result.stderr.splitlines()
    assert line.startswith(expected_start)
    assert result.returncode == 1
