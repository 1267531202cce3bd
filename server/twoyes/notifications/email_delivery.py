"""The second stage of the outbox: one email per user for what no device has acknowledged."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select, update

from twoyes.clock import get_current_time
from twoyes.extensions import db
from twoyes.mail import MailDeliveryError, MailRejectedError, send_email
from twoyes.notifications.email_text import build_email_body, build_email_subject
from twoyes.notifications.models import ACKNOWLEDGEMENT_TIMEOUT, Notification
from twoyes.notifications.service import record_delivery_result
from twoyes.users.models import User

logger = logging.getLogger(__name__)

# A lease replaces a row lock, which would block the couple's writes while SMTP hangs. If the
# worker dies, its notifications are due again when the lease expires.
LEASE_DURATION = timedelta(minutes=3)
RETRY_DELAY = timedelta(seconds=30)


def email_due_notifications() -> None:
    """Email each user who has a due notification. An SMTP outage ends the run."""
    while user := _lock_next_recipient():
        notifications = _lease_notifications(user)
        try:
            _send_notifications(user, notifications)
        except MailRejectedError:
            logger.exception("the SMTP server rejected a notification email permanently")
        except MailDeliveryError:
            logger.exception("sending a notification email failed and will be retried")
            _set_email_due_time(notifications, get_current_time() + RETRY_DELAY)
            return
        _set_email_due_time(notifications, None)


def _lock_next_recipient() -> User | None:
    """Lock the user with the oldest due notification, so that parallel runs never split a batch."""
    return db.session.scalar(
        select(User)
        .join(Notification, Notification.recipient_id == User.id)
        .where(Notification.email_due_at <= get_current_time(), ~Notification.is_push_pending)
        .order_by(Notification.email_due_at)
        .limit(1)
        .with_for_update(of=User, key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )


def _lease_notifications(user: User) -> Sequence[Notification]:
    """Lease the user's due notifications and those about to be due, and release the user's lock."""
    now = get_current_time()
    notifications = db.session.scalars(
        select(Notification)
        .where(
            Notification.recipient_id == user.id,
            Notification.email_due_at <= now + ACKNOWLEDGEMENT_TIMEOUT,
            ~Notification.is_push_pending,
        )
        .order_by(Notification.created_at)
    ).all()
    _set_email_due_time(notifications, now + LEASE_DURATION)
    return notifications


def _send_notifications(user: User, notifications: Sequence[Notification]) -> None:
    if not (notifications and user.notifications_enabled and user.email):
        return
    try:
        send_email(
            recipient=user.email,
            subject=build_email_subject(notifications),
            body=build_email_body(notifications),
        )
    except MailDeliveryError:
        record_delivery_result(notifications[-1], failed=True)
        raise
    record_delivery_result(notifications[-1], failed=False)


def _set_email_due_time(notifications: Sequence[Notification], due_time: datetime | None) -> None:
    """Update the notifications that have not been acknowledged meanwhile, and commit."""
    notification_ids = [notification.id for notification in notifications]
    db.session.execute(
        update(Notification)
        .where(Notification.id.in_(notification_ids), Notification.email_due_at.is_not(None))
        .values(email_due_at=due_time)
    )
    db.session.commit()
