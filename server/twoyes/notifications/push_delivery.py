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
from twoyes.transactions import release_connection

logger = logging.getLogger(__name__)

BATCH_SIZE = 100


def push_pending_notifications() -> None:
    """Push every pending notification, oldest first. Parallel runs claim different rows."""
    while notifications := _claim_pending_notifications():
        sessions_by_user_id = _load_sessions({item.recipient_id for item in notifications})
        for notification in notifications:
            for session in sessions_by_user_id[notification.recipient_id]:
                _push_notification(notification, session)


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


def _load_sessions(user_ids: set[UUID]) -> dict[UUID, list[AuthSession]]:
    sessions = db.session.scalars(
        select(AuthSession)
        .where(AuthSession.user_id.in_(user_ids))
        .execution_options(populate_existing=True)
    )
    sessions_by_user_id: dict[UUID, list[AuthSession]] = {user_id: [] for user_id in user_ids}
    for session in sessions:
        sessions_by_user_id[session.user_id].append(session)
    release_connection()
    return sessions_by_user_id


def _push_notification(notification: Notification, session: AuthSession) -> None:
    if not (session.push_token and session.user.notifications_enabled):
        return
    target = PushTarget(session.id, session.push_token)
    try:
        get_push_sender().send(target, PushMessage.model_validate(notification))
    except PushDeliveryError:
        logger.exception("pushing a notification failed")
        record_delivery_result(notification, failed=True)
    else:
        if session.user.notification_delivery_failed:
            record_delivery_result(notification, failed=False)
