"""Runs the API, the Celery worker and beat, a mail catcher and the development tools."""

import argparse
import os
import signal
import sys
import time
from contextlib import ExitStack, suppress
from typing import NoReturn

import flask_migrate

from dev.app import create_workspace_app
from dev.environment import LOOPBACK_HOST, LocalServices
from dev.mail_catcher import MailCatcher
from dev.prerequisites import require_free_port, require_postgresql, require_redis
from dev.processes import build_api_command, build_beat_command, build_worker_command, run_process
from dev.tools import serve_tools
from dev.workspace import open_persistent_workspace, open_temporary_workspace

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
POLL_INTERVAL_SECONDS = 0.5


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--api-host",
        default=os.environ.get("API_HOST", LOOPBACK_HOST),
        help="address that the API listens on (default: API_HOST, or loopback)",
    )
    parser.add_argument("--api-port", type=int, default=8000)
    parser.add_argument("--tools-port", type=int, default=8025)
    parser.add_argument(
        "--temporary", action="store_true", help="start without data, and remove all data on exit"
    )
    return parser.parse_args()


def interrupt_once(*_signal_info: object) -> NoReturn:
    """Ctrl-C arrives from the terminal and again from npm; a repeat must not abort the clean-up."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


def supervise_processes(commands: dict[str, list[str]]) -> NoReturn:
    """Run all `commands`, and stop the others when one of them exits."""
    with ExitStack() as stack:
        processes = {
            name: stack.enter_context(run_process(command, os.environ))
            for name, command in commands.items()
        }
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            for name, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"{name} exited with status {process.returncode}.")


def run_development_server(arguments: argparse.Namespace) -> None:
    services = LocalServices()
    require_postgresql(services.database_url)
    require_redis(services.redis_url)
    require_free_port(arguments.api_host, arguments.api_port)
    require_free_port(LOOPBACK_HOST, arguments.tools_port)

    open_workspace = open_temporary_workspace if arguments.temporary else open_persistent_workspace
    with open_workspace(services) as workspace, MailCatcher() as mail_catcher:
        app = create_workspace_app(workspace, mail_catcher.port)
        with app.app_context():
            flask_migrate.upgrade()
        with serve_tools(app, mail_catcher, arguments.tools_port):
            supervise_processes(
                {
                    "gunicorn": build_api_command(arguments.api_host, arguments.api_port),
                    "Celery worker": build_worker_command(),
                    "Celery beat": build_beat_command(workspace.data_directory / "beat-schedule"),
                }
            )


if __name__ == "__main__":
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, interrupt_once)
    with suppress(KeyboardInterrupt):
        run_development_server(parse_arguments())
