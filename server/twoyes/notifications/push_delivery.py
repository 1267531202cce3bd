"""The first stage of the outbox: one push attempt per notification. Email covers a lost push."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from twoyes.auth.models import AuthSession
from twoyes.clock import get_current_time
from twoyes.extensions import db
from twoyes.notifications.models import ACKNOWLEDGEMENT_TIMEOUT, Notification
from twoyes.notifications.push import PushDeliveryError, PushTarget, get_push_sender
from twoyes.notifications.schemas import PushMessage
from twoyes.notifications.service import record_delivery_result
from twoyes.users.models import User

logger = logging.getLogger(__name__)

BATCH_SIZE = 100


def push_pending_notifications() -> None:
    """Push every pending notification, oldest first. Parallel runs claim different rows."""
    while notifications := _claim_pending_notifications():
        for notification in notifications:
            _push_notification(notification)


def _claim_pending_notifications() -> Sequence[Notification]:
    notifications = db.session.scalars(
        select(Notification)
        .where(Notification.is_push_pending)
        .order_by(Notification.created_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for notification in notifications:
        notification.is_push_pending = False
        if notification.email_due_at is not None:
            # The timeout restarts, because an outage may have delayed this push.
            notification.email_due_at = get_current_time() + ACKNOWLEDGEMENT_TIMEOUT
    db.session.commit()
    return notifications


def _push_notification(notification: Notification) -> None:
    message = PushMessage.model_validate(notification)
    for target in _list_push_targets(notification.recipient_id):
        try:
            get_push_sender().send(target, message)
        except PushDeliveryError:
            logger.exception("pushing a notification failed")
            record_delivery_result(notification, failed=True)
        else:
            record_delivery_result(notification, failed=False)


def _list_push_targets(user_id: UUID) -> list[PushTarget]:
    sessions = db.session.execute(
        select(AuthSession.id, AuthSession.push_token)
        .join(AuthSession.user)
        .where(User.id == user_id, User.notifications_enabled)
    )
    return [PushTarget(session_id, token) for session_id, token in sessions if token]
