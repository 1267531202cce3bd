"""A blocking Socket.IO client.

python-socketio's own client handles each packet on a new thread, which loses their order. Tests
rely on the order to show that an event was not sent: a later event arrives first.
"""

import websocket
from socketio import packet

from dev.polling import TIMEOUT_SECONDS

ENGINE_IO_PING = "2"
ENGINE_IO_MESSAGE = "4"

EVENT_NAMES_BY_PACKET_TYPE = {
    packet.CONNECT: "connect",
    packet.CONNECT_ERROR: "connect_error",
    packet.DISCONNECT: "disconnect",
}


def build_socket_url(api_url):
    return f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"


class SocketClient:
    def __init__(self, api_url, auth):
        url = build_socket_url(api_url)
        self._websocket = websocket.create_connection(url, timeout=TIMEOUT_SECONDS)
        self._websocket.recv()
        self._websocket.send(ENGINE_IO_MESSAGE + packet.Packet(packet.CONNECT, auth).encode())
        self.connection_event = self.receive_event()

    def receive_event(self):
        """Return the name and the payload of the next event."""
        while (frame := self._websocket.recv()) == ENGINE_IO_PING:
            continue
        received = packet.Packet(encoded_packet=frame.removeprefix(ENGINE_IO_MESSAGE))
        if received.packet_type == packet.EVENT:
            return tuple(received.data)
        return EVENT_NAMES_BY_PACKET_TYPE[received.packet_type], received.data

    def receive_payload(self, event_name):
        """Return the payload of the next event called `event_name`, and skip any others."""
        events = iter(self.receive_event, None)
        return next(payload for name, payload in events if name == event_name)

    def close(self):
        self._websocket.shutdown()
