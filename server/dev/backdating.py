"""Moves stored timestamps into the past, so that neither a demo nor a test has to wait."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, func, select, update

from twoyes.couples.models import Couple
from twoyes.extensions import Base, db
from twoyes.notifications.email_delivery import email_due_notifications
from twoyes.notifications.models import Notification
from twoyes.notifications.push_delivery import push_pending_notifications
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent
from twoyes.users.models import User


def backdate_rows(model: type[Base], condition: ColumnElement[bool], offset: timedelta) -> None:
    """Subtract `offset` from every timestamp of the rows that meet `condition`, and commit."""
    columns = [column for column in model.__table__.columns if isinstance(column.type, DateTime)]
    values = {column.name: column - offset for column in columns}
    db.session.execute(update(model).where(condition).values(values))
    db.session.commit()


def backdate_request(request_id: UUID, offset: timedelta) -> None:
    backdate_rows(RequestEvent, RequestEvent.request_id == request_id, offset)
    backdate_rows(PurchaseRequest, PurchaseRequest.id == request_id, offset)
    # History offers the months since the couple's creation, so no request may be older than that.
    db.session.execute(
        update(Couple)
        .where(Couple.id == PurchaseRequest.couple_id, PurchaseRequest.id == request_id)
        .values(created_at=func.least(Couple.created_at, PurchaseRequest.created_at))
    )
    db.session.commit()


def backdate_notifications(email: str, offset: timedelta) -> None:
    """Age the notifications of the user with `email`, and send the email that is then due."""
    # The acknowledgement timeout starts with the push, which the worker may not have made yet.
    push_pending_notifications()
    user_ids = select(User.id).where(User.email == email)
    backdate_rows(Notification, Notification.recipient_id.in_(user_ids), offset)
    email_due_notifications()
