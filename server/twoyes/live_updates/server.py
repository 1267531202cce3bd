"""The Socket.IO endpoint. A client authenticates when it connects, and then only receives."""

import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio import exceptions  # type: ignore[import-untyped]
from sqlalchemy.exc import SQLAlchemyError

from twoyes.config import Settings
from twoyes.errors import ErrorCode
from twoyes.live_updates.message_queue import (
    Publisher,
    Subscriber,
    get_session_room,
    get_user_room,
)

logger = logging.getLogger(__name__)

NAMESPACE = "/"
MAX_CLIENT_MESSAGE_BYTES = 4096
REAUTHENTICATION_INTERVAL_SECONDS = 300


class AuthenticatedSession(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def user_id(self) -> UUID: ...


TokenAuthenticator = Callable[[str], AuthenticatedSession | None]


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
    socketio.on_event("connect", SocketGuard(app, socketio, authenticate_token).accept_socket)
    app.extensions["socket_publisher"] = Publisher(settings)


@dataclass(frozen=True)
class SocketGuard:
    app: Flask
    socketio: SocketIO
    authenticate_token: TokenAuthenticator

    def accept_socket(self, auth: object = None) -> None:
        """Add a new socket to the rooms of its user and its session, or refuse it."""
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            session = self.authenticate_token(token)
        except SQLAlchemyError as error:
            logger.exception("authenticating a socket failed")
            raise exceptions.ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
        if session is None:
            raise exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)

        join_room(get_user_room(session.user_id))
        join_room(get_session_room(session.id))
        socket_id: str = request.sid  # type: ignore[attr-defined]
        self.socketio.start_background_task(self._disconnect_when_revoked, socket_id, token)

    def _disconnect_when_revoked(self, socket_id: str, token: str) -> None:
        """Cover a `disconnect_session` message that was lost while Redis was unavailable."""
        server = self.socketio.server  # type: ignore[attr-defined]
        self.socketio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
        while server.manager.is_connected(socket_id, NAMESPACE):
            # During a database outage the socket stays open until the next check.
            with self.app.app_context(), suppress(SQLAlchemyError):
                if self.authenticate_token(token) is None:
                    server.disconnect(socket_id, NAMESPACE, ignore_queue=True)
            self.socketio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
