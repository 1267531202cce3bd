"""An API client that retries as the app's offline queue does."""

import random
from collections import Counter
from collections.abc import Mapping
from threading import Event
from typing import Any

import requests

from dev.environment import LOOPBACK_HOST
from fault_injection.verification import VerificationError

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.2


class RetryingClient:
    def __init__(self, api_ports: list[int], stop_event: Event) -> None:
        self._api_ports = api_ports
        self._stop_event = stop_event
        self._session = requests.Session()
        self.retry_counts_by_cause: Counter[str] = Counter()

    def send_write(self, token: str, path: str, body: Mapping[str, Any]) -> requests.Response:
        """Repeat the write, on a random API server, until one of them acknowledges it."""
        while not self._stop_event.is_set():
            response = self._send_attempt(token, path, body)
            if response is None:
                self.retry_counts_by_cause["no response"] += 1
            elif response.status_code == 503:
                self.retry_counts_by_cause["status 503"] += 1
            elif response.ok:
                return response
            else:
                raise VerificationError(f"{path} returned {response.status_code} {response.text}")
            self._stop_event.wait(RETRY_DELAY_SECONDS)
        raise InterruptedError("stop_event is set")

    def _send_attempt(
        self, token: str, path: str, body: Mapping[str, Any]
    ) -> requests.Response | None:
        try:
            return self._session.post(
                f"http://{LOOPBACK_HOST}:{random.choice(self._api_ports)}{path}",
                json=body,
                headers={"Authorization": f"Bearer {token}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException:
            return None
