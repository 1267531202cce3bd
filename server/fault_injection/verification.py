"""Compares the database and the caught mail with the writes that the server acknowledged."""

import re
from collections import Counter

from flask import Flask
from sqlalchemy import func, literal, select

from dev.mail_catcher import MailCatcher
from twoyes.extensions import db
from twoyes.notifications.models import Notification
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent

# The kind of a row, followed by the values that distinguish it from the rows of other writes.
RowKey = tuple[object, ...]


class VerificationError(Exception):
    """The server violated one of its guarantees."""


def load_stored_rows(app: Flask) -> Counter[RowKey]:
    statements = (
        select(literal("request"), PurchaseRequest.id),
        select(literal("event"), RequestEvent.request_id, RequestEvent.type),
        select(
            literal("notification"),
            Notification.request_id,
            Notification.type,
            Notification.recipient_id,
        ),
    )
    with app.app_context():
        return Counter(
            tuple(row) for statement in statements for row in db.session.execute(statement)
        )


def require_equal_rows(expected_rows: Counter[RowKey], stored_rows: Counter[RowKey]) -> None:
    if lost_rows := expected_rows - stored_rows:
        raise VerificationError(f"{lost_rows.total()} lost rows: {lost_rows.most_common(3)}")
    if extra_rows := stored_rows - expected_rows:
        raise VerificationError(f"{extra_rows.total()} extra rows: {extra_rows.most_common(3)}")


def count_undelivered_notifications(app: Flask) -> int:
    is_undelivered = Notification.is_push_pending | Notification.email_due_at.is_not(None)
    with app.app_context():
        return db.session.execute(select(func.count()).where(is_undelivered)).scalar_one()


def count_emailed_notifications(mail_catcher: MailCatcher) -> int:
    """Sum the counts in the subjects. An email about a single notification has no count."""
    matches = (re.match(r"\d+", message.subject) for message in mail_catcher.get_messages())
    return sum(int(match.group()) if match else 1 for match in matches)
