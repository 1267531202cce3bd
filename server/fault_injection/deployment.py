"""Two gunicorn servers, a Celery worker and beat, on a private PostgreSQL and Redis."""

import os
import secrets
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

import flask_migrate
import psutil
from flask import Flask

from dev.app import create_workspace_app
from dev.environment import LOOPBACK_HOST
from dev.mail_catcher import MailCatcher
from dev.polling import wait_for_api
from dev.processes import build_api_command, build_beat_command, build_worker_command, run_process
from dev.redis_server import RedisServer, run_redis
from dev.resources import find_free_port
from dev.workspace import Workspace
from fault_injection.postgresql_server import PostgreSQLServer, run_postgresql

API_SERVER_COUNT = 2


class RestartableProcess:
    def __init__(self, command: list[str], log_file: IO[str], exit_stack: ExitStack) -> None:
        self._command = command
        self._log_file = log_file
        self._exit_stack = exit_stack
        self._start()

    def list_processes(self) -> list[psutil.Process]:
        """Return the main process and its workers, or raise if it has exited on its own."""
        if self._process.poll() is not None:
            raise ChildProcessError(f"{self._process.args!r} exited without an injected fault")
        main_process = psutil.Process(self._process.pid)
        return [main_process, *main_process.children()]

    def kill_and_restart(self) -> None:
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()
        self._start()

    def _start(self) -> None:
        process_context = run_process(self._command, os.environ, self._log_file)
        self._process = self._exit_stack.enter_context(process_context)


@dataclass(frozen=True)
class Deployment:
    # An application in this process, for direct access to the database.
    app: Flask
    postgresql: PostgreSQLServer
    redis: RedisServer
    mail_catcher: MailCatcher
    api_servers_by_port: dict[int, RestartableProcess]
    worker: RestartableProcess
    beat: RestartableProcess

    def list_api_process_ids(self) -> list[int]:
        servers = self.api_servers_by_port.values()
        return [process.pid for server in servers for process in server.list_processes()]


@contextmanager
def run_deployment(log_file: IO[str]) -> Iterator[Deployment]:
    """Start every process, and afterwards stop them and remove their data."""
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="twoyes-")))
        postgresql = stack.enter_context(run_postgresql())
        redis = stack.enter_context(run_redis(directory))
        mail_catcher = stack.enter_context(MailCatcher())
        workspace = Workspace(
            database_url=postgresql.url,
            redis_url=redis.url,
            redis_namespace="twoyes",
            secret_key=secrets.token_hex(),
            data_directory=directory,
            trusted_proxy_count=0,
        )
        app = create_workspace_app(workspace, mail_catcher.port)
        with app.app_context():
            flask_migrate.upgrade()

        def start_process(command: list[str]) -> RestartableProcess:
            return RestartableProcess(command, log_file, stack)

        ports = [find_free_port() for _ in range(API_SERVER_COUNT)]
        api_servers = {
            port: start_process(build_api_command(LOOPBACK_HOST, port)) for port in ports
        }
        worker = start_process(build_worker_command())
        beat = start_process(build_beat_command(directory / "beat-schedule"))
        for port in ports:
            wait_for_api(port)
        yield Deployment(app, postgresql, redis, mail_catcher, api_servers, worker, beat)
