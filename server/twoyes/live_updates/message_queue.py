"""Both ends of the Redis channel that carries Socket.IO messages between processes."""

import json
from uuid import UUID

from redis import Redis
from socketio import PubSubManager, RedisManager  # type: ignore[import-untyped]

from twoyes.config import Settings
from twoyes.transactions import PUBLISH_TIMEOUT_SECONDS


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:socketio"


class Publisher(PubSubManager):  # type: ignore[misc]
    """A write-only backend that raises RedisError; RedisManager retries and hides the failure."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(channel=get_channel(settings), write_only=True)
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
            socket_timeout=PUBLISH_TIMEOUT_SECONDS,
        )

    def _publish(self, data: object) -> None:
        """Implement the abstract method that PubSubManager requires of a backend."""
        self.redis.publish(self.channel, json.dumps(data))


class Subscriber(RedisManager):  # type: ignore[misc]
    """Relays published messages to the sockets of this process."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(settings.redis_url, channel=get_channel(settings))

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect the sockets in `room`, where the base class only removes them from it.

        The process that revokes a session knows its room, but not the ids of its sockets.
        """
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)
