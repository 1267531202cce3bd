"""Authenticates each socket when it connects, and again at an interval."""

import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Protocol
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, disconnect, join_room
from greenlet import greenlet
from socketio import exceptions  # type: ignore[import-untyped]
from sqlalchemy.exc import SQLAlchemyError

from twoyes.errors import ErrorCode
from twoyes.live_updates.message_queue import get_session_room, get_user_room

logger = logging.getLogger(__name__)

REAUTHENTICATION_INTERVAL_SECONDS = 300


class AuthenticatedSession(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def user_id(self) -> UUID: ...


TokenAuthenticator = Callable[[str], AuthenticatedSession | None]


class SocketGuard:
    def __init__(
        self, app: Flask, socketio: SocketIO, authenticate_token: TokenAuthenticator
    ) -> None:
        self._app = app
        self._socketio = socketio
        self._authenticate_token = authenticate_token
        self._tokens_by_socket_id: dict[str, str] = {}
        self._is_reauthenticating = False

    def accept_socket(self, auth: object = None) -> None:
        """Add a new socket to the rooms of its user and its session, or refuse it."""
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            # A greenlet keeps the stack memory that it has once used, and the current one lives as
            # long as the socket. So the deep calls of the ORM run on another.
            session = greenlet(self._load_session).switch(token)
        except SQLAlchemyError as error:
            logger.exception("authenticating a socket failed")
            raise exceptions.ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
        if session is None:
            raise exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)

        join_room(get_user_room(session.user_id))
        join_room(get_session_room(session.id))
        self._tokens_by_socket_id[_get_socket_id()] = token
        # Started by the first socket, so that it never runs in a Celery worker or a command.
        if not self._is_reauthenticating:
            self._is_reauthenticating = True
            self._socketio.start_background_task(self._reauthenticate_sockets)

    def remove_socket(self, _reason: str) -> None:
        self._tokens_by_socket_id.pop(_get_socket_id(), None)

    def _load_session(self, token: str) -> AuthenticatedSession | None:
        with self._app.app_context():
            return self._authenticate_token(token)

    def _reauthenticate_sockets(self) -> None:
        """Cover a `disconnect_session` message that was lost while Redis was unavailable."""
        while True:
            self._socketio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
            for socket_id, token in list(self._tokens_by_socket_id.items()):
                # During a database outage, the socket stays open until the next check.
                with self._app.app_context(), suppress(SQLAlchemyError):
                    if self._authenticate_token(token) is None:
                        disconnect(socket_id, namespace="/")


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
