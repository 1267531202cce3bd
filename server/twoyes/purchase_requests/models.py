from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from twoyes.clock import get_current_time
from twoyes.couples.models import BuiltinCategoryKey, Category
from twoyes.extensions import Base
from twoyes.purchase_requests.search import normalize_search_text


class RequestStatus(StrEnum):
    AUTO_APPROVED = auto()
    PENDING = auto()
    APPROVED = auto()
    APPROVED_WITH_CONDITIONS = auto()
    DECLINED = auto()
    COMPROMISE_PROPOSED = auto()
    COMPROMISE_ACCEPTED = auto()
    PAUSED = auto()
    WITHDRAWN = auto()


class AskReason(StrEnum):
    """Why a request needs the partner's answer."""

    ALWAYS_ASK = auto()
    NO_LIMIT = auto()
    OVER_LIMIT = auto()
    MANUAL = auto()


class RequestEventType(StrEnum):
    CREATED = auto()
    AUTO_APPROVED = auto()
    ANSWERED = auto()
    COMPROMISE_PROPOSED = auto()
    COMPROMISE_ACCEPTED = auto()
    COMPROMISE_REJECTED = auto()
    PAUSED = auto()
    RESUMED = auto()
    WITHDRAWN = auto()
    BOUGHT = auto()
    COMMENTED = auto()
    REMINDED = auto()


class RequestEvent(Base):
    """An entry of a request's timeline. Its id is the idempotency key of the write that made it."""

    __tablename__ = "request_events"
    __table_args__ = (
        UniqueConstraint("request_id", "position"),
        CheckConstraint("char_length(note) BETWEEN 1 AND 300", name="note_length"),
        CheckConstraint("(type = 'answered') = (answer IS NOT NULL)", name="answer_if_answered"),
    )

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("purchase_requests.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    position: Mapped[int]
    # Null when the server acted: auto-approval, pause expiry, or withdrawal at dissolution.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    type: Mapped[RequestEventType]
    note: Mapped[str | None]
    answer: Mapped[RequestStatus | None]
    compromise_amount_minor: Mapped[int | None]
    duration_hours: Mapped[int | None]
    at: Mapped[datetime]


class PurchaseRequest(Base):
    __tablename__ = "purchase_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    couple_id: Mapped[UUID] = mapped_column(ForeignKey("couples.id", ondelete="CASCADE"))
    requester_id: Mapped[UUID]
    category_id: Mapped[UUID]
    title: Mapped[str]
    search_title: Mapped[str]
    amount_minor: Mapped[int]
    link: Mapped[str | None]
    reason: Mapped[str | None]
    manual: Mapped[bool]
    has_photo: Mapped[bool] = mapped_column(default=False)
    # These two record the couple's rules as they were when the request was created.
    ask_reason: Mapped[AskReason | None]
    approval_limit_minor: Mapped[int]

    status: Mapped[RequestStatus]
    version: Mapped[int] = mapped_column(default=1)
    paused_from_status: Mapped[RequestStatus | None]
    pause_until: Mapped[datetime | None]
    conditions: Mapped[str | None]
    compromise_note: Mapped[str | None]
    compromise_amount_minor: Mapped[int | None]
    bought: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    closed_at: Mapped[datetime | None]

    category: Mapped[Category] = relationship(foreign_keys="PurchaseRequest.category_id")
    events: Mapped[list[RequestEvent]] = relationship(order_by=RequestEvent.position)

    __table_args__ = (
        ForeignKeyConstraint(
            ["requester_id", "couple_id"],
            ["memberships.user_id", "memberships.couple_id"],
            ondelete="CASCADE",
        ),
        ForeignKeyConstraint(
            ["couple_id", "category_id"],
            ["categories.couple_id", "categories.id"],
            ondelete="CASCADE",
        ),
        CheckConstraint("char_length(title) BETWEEN 1 AND 80", name="title_length"),
        CheckConstraint("amount_minor BETWEEN 1 AND 99999999", name="amount_range"),
        CheckConstraint(
            "compromise_amount_minor BETWEEN 1 AND amount_minor - 1", name="compromise_amount_range"
        ),
        CheckConstraint(
            "(status IN ('pending', 'compromise_proposed', 'paused')) = (closed_at IS NULL)",
            name="closed_at_if_closed",
        ),
        CheckConstraint(
            "(status = 'auto_approved') = (ask_reason IS NULL)", name="ask_reason_if_asked"
        ),
        CheckConstraint(
            "(status = 'paused') = (pause_until IS NOT NULL)", name="pause_until_if_paused"
        ),
        CheckConstraint(
            "(status = 'paused') = (paused_from_status IS NOT NULL)", name="paused_from_if_paused"
        ),
        CheckConstraint(
            "paused_from_status IN ('pending', 'compromise_proposed')", name="paused_from_open"
        ),
        CheckConstraint(
            "(status = 'approved_with_conditions') = (conditions IS NOT NULL)",
            name="conditions_if_conditional",
        ),
        CheckConstraint(
            "status NOT IN ('compromise_proposed', 'compromise_accepted')"
            " OR compromise_note IS NOT NULL",
            name="note_if_compromise",
        ),
        CheckConstraint(
            "NOT bought OR (closed_at IS NOT NULL AND status NOT IN ('declined', 'withdrawn'))",
            name="bought_only_if_approved",
        ),
        Index(None, "couple_id", "created_at", "id", postgresql_where="closed_at IS NULL"),
        # Every combination of filters and search is one ordered scan of a couple's entries, which
        # stops at a full page. A trigram index has no order, and slows as other couples add rows.
        Index(
            "ix_purchase_requests_history",
            "couple_id",
            "closed_at",
            "id",
            "status",
            "category_id",
            postgresql_include=["search_title"],
        ),
        Index(None, "pause_until", postgresql_where="pause_until IS NOT NULL"),
    )

    @property
    def category_name(self) -> str:
        return self.category.name

    @property
    def category_key(self) -> BuiltinCategoryKey | None:
        return self.category.builtin_key

    @validates("title")
    def _set_search_title(self, _key: str, title: str) -> str:
        self.search_title = normalize_search_text(title)
        return title
