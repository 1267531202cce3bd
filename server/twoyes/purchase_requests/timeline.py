"""Appends a request's events, and adds the notifications about them."""

from datetime import datetime

from twoyes.couples.models import Couple
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.notifications.models import NotificationType
from twoyes.notifications.service import add_notification
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent
from twoyes.users.models import User


def append_event(request: PurchaseRequest, event: RequestEvent, now: datetime) -> None:
    event.position = len(request.events)
    event.at = now
    request.events.append(event)
    request.updated_at = now


def notify_partners(
    couple: Couple,
    request: PurchaseRequest,
    notification_type: NotificationType,
    actor: User | None,
) -> None:
    """Notify the actor's partner, or both partners when a pause ends, and emit the change."""
    if actor is None or notification_type is NotificationType.PAUSE_ENDED:
        recipient_ids = couple.member_ids
    else:
        recipient_ids = [couple.get_partner_id(actor.id)]

    for recipient_id in recipient_ids:
        add_notification(
            notification_type,
            recipient_id=recipient_id,
            couple_id=couple.id,
            actor=actor,
            request_id=request.id,
            request_title=request.title,
        )
    announce_change(ResourceType.REQUEST, request.id, couple.member_ids)
