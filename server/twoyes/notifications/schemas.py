from datetime import datetime
from uuid import UUID

from pydantic import Field

from twoyes.api.schemas import InputSchema, OutputSchema
from twoyes.notifications.models import NotificationType


class PushMessage(OutputSchema):
    """The payload of the `push_message` socket event.

    It can reach a lock screen, so it has no title, amount or note.
    """

    id: UUID
    type: NotificationType
    request_id: UUID | None
    rule_change_id: UUID | None
    actor_name: str | None
    """Null when the server acted, or when the actor has deleted their account."""


class Notification(PushMessage):
    """An unread notice of something that the partner or the server did."""

    couple_id: UUID
    request_title: str | None
    created_at: datetime


class NotificationList(OutputSchema):
    items: list[Notification]


class NotificationIdsBody(InputSchema):
    ids: list[UUID] = Field(max_length=100)
    """Ids that do not name an unread notification of the caller are ignored."""
