"""Creates, lists, acknowledges and deletes notifications."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from twoyes.clock import get_current_time
from twoyes.extensions import db
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.notifications.models import ACKNOWLEDGEMENT_TIMEOUT, Notification, NotificationType
from twoyes.task_queue import TaskName, enqueue_task
from twoyes.users.models import User

MAX_LISTED_NOTIFICATIONS = 50


def add_notification(
    notification_type: NotificationType,
    *,
    recipient_id: UUID,
    couple_id: UUID,
    actor: User | None,
    request_id: UUID | None = None,
    request_title: str | None = None,
    rule_change_id: UUID | None = None,
) -> None:
    """Add a notification to the current transaction. Its delivery starts after the commit."""
    notification = Notification(
        type=notification_type,
        recipient_id=recipient_id,
        actor_id=actor.id if actor else None,
        actor_name=actor.display_name if actor else None,
        couple_id=couple_id,
        request_id=request_id,
        request_title=request_title,
        rule_change_id=rule_change_id,
    )
    if notification_type is not NotificationType.REQUEST_AUTO_APPROVED:
        notification.email_due_at = get_current_time() + ACKNOWLEDGEMENT_TIMEOUT
    db.session.add(notification)
    enqueue_task(TaskName.PUSH_PENDING_NOTIFICATIONS)


def list_unread_notifications(user: User) -> Sequence[Notification]:
    return db.session.scalars(
        select(Notification)
        .where(Notification.recipient_id == user.id)
        .order_by(Notification.created_at.desc())
        .limit(MAX_LISTED_NOTIFICATIONS)
    ).all()


def mark_notifications_delivered(user: User, notification_ids: list[UUID]) -> None:
    """Cancel the email for notifications that reached one of the user's devices."""
    db.session.execute(
        update(Notification)
        .where(Notification.recipient_id == user.id, Notification.id.in_(notification_ids))
        .values(email_due_at=None)
    )
    db.session.commit()


def mark_notifications_read(user: User, notification_ids: list[UUID]) -> None:
    deleted_ids = db.session.scalars(
        delete(Notification)
        .where(Notification.recipient_id == user.id, Notification.id.in_(notification_ids))
        .returning(Notification.id)
    ).all()
    if deleted_ids:
        # One event is enough, because the user's other devices refetch the whole list.
        announce_change(ResourceType.NOTIFICATION, deleted_ids[0], [user.id])
    db.session.commit()


def record_delivery_result(notification: Notification, *, failed: bool) -> None:
    """Store whether the latest push or email to the recipient failed, for the banner on Home."""
    changed_user_ids = db.session.scalars(
        update(User)
        .where(User.id == notification.recipient_id, User.notification_delivery_failed != failed)
        .values(notification_delivery_failed=failed)
        .returning(User.id)
    ).all()
    announce_change(ResourceType.COUPLE, notification.couple_id, changed_user_ids)
    db.session.commit()


def delete_couple_notifications(couple_id: UUID) -> None:
    db.session.execute(delete(Notification).where(Notification.couple_id == couple_id))


def erase_user_notifications(user_id: UUID) -> None:
    """Delete the user's notifications, and erase the user's name from those of other users."""
    db.session.execute(delete(Notification).where(Notification.recipient_id == user_id))
    db.session.execute(
        update(Notification).where(Notification.actor_id == user_id).values(actor_name=None)
    )
