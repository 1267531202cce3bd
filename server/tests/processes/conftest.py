import pytest

from tests.support.socket_client import SocketClient


@pytest.fixture
def connect_socket():
    """A function that opens a socket with a token, and closes it after the test."""
    sockets = []

    def connect(api_url, token):
        sockets.append(SocketClient(api_url, {"token": token}))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()
