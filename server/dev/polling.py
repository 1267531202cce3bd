"""Waits for the effects of other processes."""

import socket
import time
from collections.abc import Callable
from typing import TypeVar

import requests

from dev.environment import LOOPBACK_HOST

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Return the first truthy result of `get_result`, or raise TimeoutError."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"no truthy result within {TIMEOUT_SECONDS} seconds")


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_for_api(port: int) -> str:
    """Return the URL of the API on `port` once it is healthy."""
    api_url = f"http://{LOOPBACK_HOST}:{port}"
    wait_until(lambda: _is_healthy(api_url))
    return api_url


def _is_healthy(api_url: str) -> bool:
    try:
        return requests.get(f"{api_url}/health", timeout=TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False
