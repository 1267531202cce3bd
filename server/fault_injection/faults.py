"""Each function injects one fault while the clients write, and restarts what it stopped."""

import random
import time

import requests

from dev.environment import LOOPBACK_HOST
from dev.polling import TIMEOUT_SECONDS, wait_for_api
from fault_injection.deployment import Deployment
from fault_injection.verification import VerificationError

OUTAGE_SECONDS = 2


def kill_api_server(deployment: Deployment) -> None:
    port = random.choice(list(deployment.api_servers_by_port))
    deployment.api_servers_by_port[port].kill_and_restart()
    wait_for_api(port)


def kill_api_servers_after_commit(deployment: Deployment) -> None:
    """Lose the responses to committed writes, which a hung Redis delays by its timeout."""
    with deployment.redis.hang_temporarily():
        time.sleep(OUTAGE_SECONDS)
        for api_server in deployment.api_servers_by_port.values():
            api_server.kill_and_restart()
    for port in deployment.api_servers_by_port:
        wait_for_api(port)


def kill_celery(deployment: Deployment) -> None:
    deployment.worker.kill_and_restart()
    deployment.beat.kill_and_restart()


def crash_postgresql(deployment: Deployment) -> None:
    """Also require a 503 during the outage, and a 200 from the same processes right after it."""
    process_ids = deployment.list_api_process_ids()
    with deployment.postgresql.crash_temporarily():
        time.sleep(OUTAGE_SECONDS)
        _require_health_status(deployment, 503)
    _require_health_status(deployment, 200)
    if deployment.list_api_process_ids() != process_ids:
        raise VerificationError("a gunicorn worker restarted during a database outage")


def kill_redis(deployment: Deployment) -> None:
    with deployment.redis.stop_temporarily():
        time.sleep(OUTAGE_SECONDS)


def _require_health_status(deployment: Deployment, expected_status: int) -> None:
    for port in deployment.api_servers_by_port:
        response = requests.get(f"http://{LOOPBACK_HOST}:{port}/health", timeout=TIMEOUT_SECONDS)
        if response.status_code != expected_status:
            raise VerificationError(
                f"GET /health returned {response.status_code}, expected {expected_status}"
            )


# PostgreSQL and Redis come last, so the final delivery needs a worker and beat that reconnected.
FAULTS = (kill_celery, kill_api_server, kill_api_servers_after_commit, crash_postgresql, kill_redis)
