"""A real Celery worker and API process on a private Redis server, with and without an outage."""

import shutil
from datetime import timedelta

import pytest
import requests
from sqlalchemy import select, text

from dev.backdating import backdate_request
from dev.polling import wait_until
from dev.redis_server import RedisServer, run_redis
from tests.support.api_client import pluck
from tests.support.server_processes import count_subscribers, run_api, run_worker
from twoyes.purchase_requests.models import RequestEvent
from twoyes.task_queue import TaskName

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="needs redis-server")

OUTAGES = [RedisServer.stop_temporarily, RedisServer.hang_temporarily]
# A third of the app's timeout. With the libraries' default options, a hung Redis exceeds it.
WRITE_TIMEOUT_SECONDS = 5


def propose_limit(api_url, user):
    return requests.post(
        f"{api_url}/rule-changes",
        json={"kind": "limit", "payload": {"approvalLimitMinor": 5000}},
        headers={"Authorization": f"Bearer {user.token}"},
        timeout=WRITE_TIMEOUT_SECONDS,
    )


def inspect_worker(celery, command):
    """Return the worker's reply to an inspection `command`, once the worker has started."""
    with celery.connection() as connection:
        [reply] = wait_until(
            lambda: celery.control.broadcast(command, connection=connection, reply=True, limit=1)
        )
    [result] = reply.values()
    return result


def send_tasks(celery, task_name, count):
    for _ in range(count):
        celery.send_task(task_name)


def wait_for_task_runs(celery, task_name, run_count):
    wait_until(lambda: inspect_worker(celery, "stats")["total"].get(task_name) == run_count)
    wait_until(lambda: inspect_worker(celery, "active") == [])


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    with run_redis(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="module")
def process_settings(migrated_app, settings, redis_server):
    return settings.model_copy(update={"redis_url": redis_server.url})


@pytest.fixture(scope="module", autouse=True)
def api_url(process_settings):
    with run_worker(process_settings), run_api(process_settings) as url:
        yield url


@pytest.fixture
def celery(build_app, redis_server):
    return build_app(redis_url=redis_server.url).extensions["celery"]


@pytest.fixture
def responder_socket(api_url, responder, connect_socket):
    responder.put("/me/push-token", token="phone")
    return connect_socket(api_url, responder.token)


def test_worker_registers_exactly_the_scheduled_tasks(celery):
    registered_names = inspect_worker(celery, "registered")

    assert set(registered_names) == set(pluck(celery.conf.beat_schedule.values(), "task"))


def test_parallel_tasks_resume_an_expired_pause_once(app, celery, couple, database):
    request = couple.create_request("paused")
    with app.app_context():
        backdate_request(request["id"], timedelta(minutes=61))

    send_tasks(celery, TaskName.RESUME_EXPIRED_PAUSES, count=2)
    wait_for_task_runs(celery, TaskName.RESUME_EXPIRED_PAUSES, run_count=2)

    event_types = database.scalars(select(RequestEvent.type).order_by(RequestEvent.position))
    assert event_types.all() == ["created", "paused", "resumed"]


def test_write_is_pushed_without_the_periodic_task(api_url, requester, responder_socket):
    rule_change = propose_limit(api_url, requester).json()

    assert responder_socket.receive_payload("push_message")["ruleChangeId"] == rule_change["id"]


@pytest.mark.parametrize("cause_outage", OUTAGES)
def test_write_succeeds_during_a_redis_outage(api_url, redis_server, requester, cause_outage):
    with cause_outage(redis_server):
        response = propose_limit(api_url, requester)

    assert response.status_code == 201


@pytest.mark.parametrize("cause_outage", OUTAGES)
def test_periodic_task_pushes_a_write_after_redis_recovers(
    api_url, redis_server, process_settings, celery, requester, responder_socket, cause_outage
):
    with cause_outage(redis_server):
        rule_change = propose_limit(api_url, requester).json()
    wait_until(lambda: count_subscribers(process_settings))

    celery.send_task(TaskName.PUSH_PENDING_NOTIFICATIONS)

    assert responder_socket.receive_payload("push_message")["ruleChangeId"] == rule_change["id"]


def test_worker_with_prefetched_tasks_reconnects_after_a_redis_restart(
    redis_server, celery, database
):
    with database.engine.begin() as connection:
        # Each task blocks on this lock, so the worker holds more messages than it can start.
        connection.execute(text("LOCK TABLE notifications"))
        send_tasks(celery, TaskName.PUSH_PENDING_NOTIFICATIONS, count=8)
        wait_until(lambda: inspect_worker(celery, "reserved"))

        redis_server.kill()
        redis_server.start()

        assert inspect_worker(celery, "ping") == {"ok": "pong"}
