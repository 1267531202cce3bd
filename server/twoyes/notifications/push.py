"""The PushSender interface, and its implementation over the server's own sockets."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from flask import Flask, current_app
from redis import RedisError

from twoyes.live_updates.publishing import emit_to_session
from twoyes.notifications.schemas import PushMessage


class PushDeliveryError(Exception):
    """The push transport did not accept a message."""


@dataclass(frozen=True)
class PushTarget:
    """A signed-in device that has registered a push token."""

    session_id: UUID
    token: str


class PushSender(Protocol):
    def send(self, target: PushTarget, message: PushMessage) -> None:
        """Send `message`, or raise PushDeliveryError. An offline device is not an error."""


class SocketPushSender:
    def send(self, target: PushTarget, message: PushMessage) -> None:
        # Addressed by session and not by token, because a client can claim any token.
        try:
            emit_to_session(target.session_id, "push_message", message)
        except RedisError as error:
            raise PushDeliveryError(f"publishing notification {message.id} failed") from error


def init_push_sender(app: Flask, push_sender: PushSender) -> None:
    app.extensions["push_sender"] = push_sender


def get_push_sender() -> PushSender:
    push_sender: PushSender = current_app.extensions["push_sender"]
    return push_sender
