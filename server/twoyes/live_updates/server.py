"""The Socket.IO endpoint. A client authenticates when it connects, and then only receives."""

import logging
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO

from twoyes.config import Settings
from twoyes.live_updates.guard import SocketGuard, TokenAuthenticator
from twoyes.live_updates.message_queue import Publisher, Subscriber

MAX_CLIENT_MESSAGE_BYTES = 4096


def init_live_updates(
    app: Flask, settings: Settings, authenticate_token: TokenAuthenticator
) -> None:
    """Serve /socket.io. `authenticate_token` is a parameter because `auth` imports this package."""
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        client_manager=Subscriber(settings),
        # The credential is a token and not a cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        manage_session=False,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        # By default, both libraries add their own plain-text log handler.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    guard = SocketGuard(app, socketio, authenticate_token)
    socketio.on_event("connect", guard.accept_socket)
    socketio.on_event("disconnect", guard.remove_socket)
    app.extensions["socket_publisher"] = Publisher(settings)
    app.wsgi_app = _decline_socket_compression(app.wsgi_app)  # type: ignore[assignment]


def _decline_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Events are too short to compress, and the compression state takes 100 kB for each socket."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
