from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from twoyes.clock import get_current_time
from twoyes.extensions import Base

# A notification that no device acknowledges within this time after its push is sent by email.
ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=30)


class NotificationType(StrEnum):
    PARTNER_JOINED = auto()
    COUPLE_DISSOLVED = auto()
    REQUEST_CREATED = auto()
    REQUEST_AUTO_APPROVED = auto()
    REQUEST_APPROVED = auto()
    REQUEST_APPROVED_WITH_CONDITIONS = auto()
    REQUEST_DECLINED = auto()
    COMPROMISE_PROPOSED = auto()
    COMPROMISE_ACCEPTED = auto()
    COMPROMISE_REJECTED = auto()
    REQUEST_PAUSED = auto()
    PAUSE_ENDED = auto()
    REQUEST_WITHDRAWN = auto()
    REQUEST_BOUGHT = auto()
    REQUEST_COMMENTED = auto()
    REQUEST_REMINDED = auto()
    RULE_CHANGE_PROPOSED = auto()
    RULE_CHANGE_CONFIRMED = auto()
    RULE_CHANGE_DECLINED = auto()


class Notification(Base):
    """An unread notification, and its entry in the delivery outbox. Reading it deletes the row."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "recipient_id", "created_at"),
        Index(None, "created_at", postgresql_where="is_push_pending"),
        Index(None, "email_due_at", postgresql_where="email_due_at IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    type: Mapped[NotificationType]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # A copy, so that a former partner never learns a name that was chosen after the dissolution.
    actor_name: Mapped[str | None]
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )
    # Deferred, because a flush may insert this row before the new request or rule change.
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(
            "purchase_requests.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"
        ),
        index=True,
    )
    rule_change_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("rule_changes.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        index=True,
    )
    request_title: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    is_push_pending: Mapped[bool] = mapped_column(default=True)
    # Null when no email is due: after an acknowledgement or an email, and for an auto-approval.
    email_due_at: Mapped[datetime | None]
