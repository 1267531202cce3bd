"""SMTP servers on loopback that fail."""

import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.environment import LOOPBACK_HOST
from dev.resources import find_free_port


@contextmanager
def run_hung_smtp_server():
    """Yield the port of a server that accepts connections and never replies."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        yield listener.getsockname()[1]


@contextmanager
def run_refusing_smtp_server(reply):
    """Yield the port of a server that answers every recipient with `reply`."""

    class Handler:
        async def handle_RCPT(self, _server, _session, _envelope, _address, _options):  # noqa: N802
            return reply

    controller = Controller(Handler(), hostname=LOOPBACK_HOST, port=find_free_port())
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
