"""A private Redis server, which a test can stop or hang without affecting the shared one."""

import signal
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.environment import LOOPBACK_HOST
from dev.polling import is_port_open, wait_until
from dev.resources import find_free_port


class RedisServer:
    def __init__(self, data_directory: Path) -> None:
        self._port = find_free_port()
        self._data_directory = data_directory
        self.url = f"redis://{LOOPBACK_HOST}:{self._port}/0"

    def start(self) -> None:
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(
            command, cwd=self._data_directory, stdout=subprocess.DEVNULL
        )
        wait_until(lambda: is_port_open(self._port))

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    @contextmanager
    def stop_temporarily(self) -> Iterator[None]:
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def hang_temporarily(self) -> Iterator[None]:
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)


@contextmanager
def run_redis(data_directory: Path) -> Iterator[RedisServer]:
    server = RedisServer(data_directory)
    server.start()
    try:
        yield server
    finally:
        server.kill()
