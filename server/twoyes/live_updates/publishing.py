"""Sends events to sockets from any process, whichever process holds the socket."""

from collections.abc import Iterable
from uuid import UUID

from flask import current_app
from pydantic import BaseModel

from twoyes.live_updates.message_queue import Publisher, get_session_room, get_user_room
from twoyes.live_updates.schemas import ResourceChange, ResourceType
from twoyes.transactions import publish_after_commit


def announce_change(
    resource_type: ResourceType, resource_id: UUID, user_ids: Iterable[UUID]
) -> None:
    """Emit `resource_changed` to every socket of `user_ids` once the transaction commits."""
    change = ResourceChange(type=resource_type, id=resource_id)
    rooms = [get_user_room(user_id) for user_id in user_ids]
    publish_after_commit(lambda: _emit_event("resource_changed", change, rooms))


def disconnect_session(session_id: UUID) -> None:
    """Disconnect every socket of a revoked session once the transaction commits."""
    publish_after_commit(lambda: _get_publisher().close_room(get_session_room(session_id)))


def emit_to_session(session_id: UUID, event_name: str, payload: BaseModel) -> None:
    """Emit an event to the sockets of one session immediately, or raise RedisError."""
    _emit_event(event_name, payload, [get_session_room(session_id)])


def _emit_event(event_name: str, payload: BaseModel, rooms: list[str]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast to every socket.
    if rooms:
        _get_publisher().emit(event_name, payload.model_dump(mode="json"), to=rooms)


def _get_publisher() -> Publisher:
    publisher: Publisher = current_app.extensions["socket_publisher"]
    return publisher
