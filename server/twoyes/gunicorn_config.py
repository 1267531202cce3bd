"""gunicorn settings. Command-line options and GUNICORN_CMD_ARGS override them."""

import os
import resource

from gunicorn.glogging import Logger  # type: ignore[import-untyped]

from twoyes.log_format import LOGGING_CONFIG


class LoggerWithoutAccessLog(Logger):  # type: ignore[misc]
    def access(self, *_request_details: object) -> None:
        """Skip a line that holds the IP address and the query. request_logging replaces it."""


workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"

# Every open socket counts as a connection, and a worker at this limit stops accepting HTTP.
worker_connections = 5000

# psycopg yields to other greenlets only if it is imported after gevent has patched the worker.
preload_app = False

# Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
keepalive = 75

# Sockets never end on their own, so a worker that has any waits this long before it stops.
graceful_timeout = 10

control_socket_disable = True
logconfig_dict = LOGGING_CONFIG
logger_class = LoggerWithoutAccessLog

# By default, gevent records where each greenlet was spawned, and a socket has several greenlets.
os.environ.setdefault("GEVENT_TRACK_GREENLET_TREE", "false")

# One for each connection, and a margin for those to PostgreSQL, Redis, SMTP and the file store.
REQUIRED_FILE_DESCRIPTOR_COUNT = worker_connections + 1000


def on_starting(_arbiter: object) -> None:
    """Raise the soft limit on open files, which is often 1,024, as far as the hard limit allows."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    new_limit = max(soft_limit, min(REQUIRED_FILE_DESCRIPTOR_COUNT, hard_limit))
    resource.setrlimit(resource.RLIMIT_NOFILE, (new_limit, hard_limit))
