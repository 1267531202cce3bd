from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from twoyes.clock import get_current_time
from twoyes.extensions import Base
from twoyes.purchase_requests.models import PurchaseRequest

RuleValue = int | bool | str | None


class RuleChangeKind(StrEnum):
    LIMIT = auto()
    ALWAYS_ASK = auto()
    AGREEMENT_ADD = auto()
    AGREEMENT_REMOVE = auto()
    CATEGORY_ADD = auto()
    CATEGORY_ARCHIVE = auto()


class RuleChangeStatus(StrEnum):
    PENDING = auto()
    CONFIRMED = auto()
    DECLINED = auto()
    SUPERSEDED = auto()
    WITHDRAWN = auto()


class Agreement(Base):
    """A rule in the couple's own words. It has no effect on auto-approval."""

    __tablename__ = "agreements"
    __table_args__ = (CheckConstraint("char_length(text) BETWEEN 1 AND 300", name="text_length"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    source_request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("purchase_requests.id", ondelete="SET NULL"), index=True
    )
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    source_request_title: Mapped[str | None] = column_property(
        select(PurchaseRequest.title)
        .where(PurchaseRequest.id == source_request_id)
        .scalar_subquery()
    )


class RuleChange(Base):
    """A proposal. Only `status` and `decided_at` change after it is created."""

    __tablename__ = "rule_changes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["proposer_id", "couple_id"],
            ["memberships.user_id", "memberships.couple_id"],
            ondelete="CASCADE",
        ),
        CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)", name="decided_at_if_decided"
        ),
        Index(
            "uq_rule_changes_pending_target",
            "couple_id",
            "kind",
            "target_key",
            unique=True,
            postgresql_where="decided_at IS NULL",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), index=True
    )
    proposer_id: Mapped[UUID]
    kind: Mapped[RuleChangeKind]
    payload: Mapped[dict[str, RuleValue]] = mapped_column(JSONB)
    # Equal for two conflicting changes of one kind: an id, a folded text, or empty for the limit.
    target_key: Mapped[str]
    target_id: Mapped[UUID | None]
    label: Mapped[str | None]
    old_value: Mapped[RuleValue] = mapped_column(JSONB)
    new_value: Mapped[RuleValue] = mapped_column(JSONB)
    status: Mapped[RuleChangeStatus] = mapped_column(default=RuleChangeStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None]
