"""A private Redis server, which a test can stop or hang without affecting the shared one."""

import signal
import subprocess
from contextlib import contextmanager

from dev.environment import LOOPBACK_HOST
from dev.resources import find_free_port
from tests.support.polling import is_port_open, wait_until


class RedisServer:
    def __init__(self, data_directory):
        self._port = find_free_port()
        self._data_directory = data_directory
        self.url = f"redis://{LOOPBACK_HOST}:{self._port}/0"

    def start(self):
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(
            command, cwd=self._data_directory, stdout=subprocess.DEVNULL
        )
        wait_until(lambda: is_port_open(self._port))

    def kill(self):
        self._process.kill()
        self._process.wait()

    @contextmanager
    def stop_temporarily(self):
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def hang_temporarily(self):
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)
