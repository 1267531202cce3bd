import unicodedata
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from twoyes.clock import get_current_time
from twoyes.extensions import Base
from twoyes.users.models import Membership


class CoupleStatus(StrEnum):
    PAIRING = auto()
    ACTIVE = auto()
    DISSOLVED = auto()


class BuiltinCategoryKey(StrEnum):
    """The categories that a new couple starts with, in display order."""

    GROCERIES = auto()
    EATING_OUT = auto()
    HOME = auto()
    ELECTRONICS = auto()
    CLOTHING = auto()
    HEALTH = auto()
    HOBBIES = auto()
    TRAVEL = auto()
    GIFTS = auto()
    OTHER = auto()

    @property
    def category_name(self) -> str:
        return self.replace("_", " ").capitalize()


class Invite(Base):
    """A couple's latest invite. A used one is kept, so that its code reports a full couple."""

    __tablename__ = "invites"
    __table_args__ = (Index(None, "expires_at", postgresql_where="NOT used"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), unique=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
    used: Mapped[bool] = mapped_column(default=False)


class Category(Base):
    __tablename__ = "categories"
    __table_args__ = (
        # The target of the foreign key that keeps a request's category within its couple.
        UniqueConstraint("couple_id", "id"),
        UniqueConstraint("couple_id", "folded_name"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 30", name="name_length"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    couple_id: Mapped[UUID] = mapped_column(ForeignKey("couples.id", ondelete="CASCADE"))
    name: Mapped[str]
    folded_name: Mapped[str]
    builtin_key: Mapped[BuiltinCategoryKey | None]
    position: Mapped[int]
    always_ask: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)

    @validates("name")
    def _set_folded_name(self, _key: str, name: str) -> str:
        self.folded_name = fold_case(name)
        return name


class Couple(Base):
    __tablename__ = "couples"
    __table_args__ = (
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency_code"),
        CheckConstraint("approval_limit_minor BETWEEN 0 AND 99999999", name="approval_limit_range"),
        CheckConstraint(
            "(status = 'dissolved') = (dissolved_at IS NOT NULL)", name="dissolved_at_if_dissolved"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    status: Mapped[CoupleStatus] = mapped_column(default=CoupleStatus.PAIRING)
    currency: Mapped[str]
    # Stored, so that a later CLDR release cannot change the meaning of the couple's amounts.
    currency_exponent: Mapped[int]
    approval_limit_minor: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    dissolved_at: Mapped[datetime | None]

    members: Mapped[list[Membership]] = relationship(order_by=Membership.position)
    categories: Mapped[list[Category]] = relationship(order_by=Category.position)
    invite: Mapped[Invite | None] = relationship(viewonly=True)

    @property
    def member_ids(self) -> list[UUID]:
        return [member.user_id for member in self.members]

    @property
    def unused_invite(self) -> Invite | None:
        return self.invite if self.status is CoupleStatus.PAIRING else None

    def get_member(self, user_id: UUID) -> Membership:
        return next(member for member in self.members if member.user_id == user_id)

    def get_partner_id(self, user_id: UUID) -> UUID:
        return next(member_id for member_id in self.member_ids if member_id != user_id)


def fold_case(text: str) -> str:
    """Return the form in which texts that differ only by case or Unicode encoding are equal."""
    return unicodedata.normalize("NFC", text.casefold())
