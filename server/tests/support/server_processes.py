"""Runs gunicorn and the Celery worker as real processes on the test database."""

from contextlib import contextmanager

from redis import Redis

from dev.environment import LOOPBACK_HOST
from dev.polling import wait_for_api, wait_until
from dev.processes import build_api_command, build_worker_command, run_process
from dev.resources import find_free_port
from tests.support.socket_client import SocketClient
from twoyes.live_updates.message_queue import get_channel


def build_environment(settings):
    values = settings.model_dump().items()
    return {name.upper(): "" if value is None else str(value) for name, value in values}


def count_subscribers(settings):
    with Redis.from_url(settings.redis_url) as redis:
        [(_, subscriber_count)] = redis.pubsub_numsub(get_channel(settings))
    return subscriber_count


@contextmanager
def run_api(settings, *, wsgi_app="twoyes.wsgi:app", stderr=None):
    """Yield the URL of a gunicorn process that has subscribed to the Socket.IO channel."""
    port = find_free_port()
    command = build_api_command(LOOPBACK_HOST, port, wsgi_app=wsgi_app)
    initial_subscriber_count = count_subscribers(settings)
    with run_process(command, build_environment(settings), stderr):
        api_url = wait_for_api(port)
        # A process subscribes when its first socket connects.
        SocketClient(api_url, auth=None).close()
        wait_until(lambda: count_subscribers(settings) > initial_subscriber_count)
        yield api_url


def run_worker(settings):
    return run_process(build_worker_command(), build_environment(settings))
