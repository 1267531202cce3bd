"""Runs the production commands (gunicorn, Celery worker and beat) as child processes."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from dev.environment import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 60
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=twoyes.worker"]


def build_api_command(
    host: str, port: int, *, wsgi_app: str = "twoyes.wsgi:app", worker_count: int = 1
) -> list[str]:
    options = [f"--bind={host}:{port}", f"--workers={worker_count}"]
    return [sys.executable, "-m", "gunicorn", *options, wsgi_app]


def build_worker_command() -> list[str]:
    return [*CELERY_COMMAND, "worker", "--concurrency=2", "--without-gossip", "--without-mingle"]


def build_beat_command(schedule_path: Path) -> list[str]:
    return [*CELERY_COMMAND, "beat", f"--schedule={schedule_path}"]


@contextmanager
def run_process(
    command: list[str],
    environment: Mapping[str, str],
    log_file: IO[str] | None = None,
    working_directory: Path = SERVER_DIRECTORY,
) -> Iterator[subprocess.Popen[bytes]]:
    """Start `command` with `environment` added to this process's, and stop it afterwards."""
    process = subprocess.Popen(
        command,
        cwd=working_directory,
        env={**os.environ, **environment},
        stdout=log_file,
        stderr=log_file,
    )
    try:
        yield process
    finally:
        # On SIGTERM, gunicorn would wait for open sockets until its graceful timeout.
        process.send_signal(signal.SIGINT)
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()
