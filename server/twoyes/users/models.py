from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from twoyes.clock import get_current_time
from twoyes.extensions import Base

DELETED_USER_NAME = "Former partner"


class Membership(Base):
    """A user's membership in a current or past couple.

    This is not a column of `users`, because leaving would then update the partner's row while it
    holds the couple's lock, which reverses the lock order.
    """

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("couple_id", "position"),
        CheckConstraint("position IN (0, 1)", name="at_most_two_members"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 40", name="name_length"),
        Index("uq_memberships_current", "user_id", unique=True, postgresql_where="is_current"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    couple_id: Mapped[UUID] = mapped_column(
        ForeignKey("couples.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int]
    is_current: Mapped[bool] = mapped_column(default=True)
    # Follows the user's display name until the couple is dissolved. Null after account deletion.
    name: Mapped[str | None]

    @property
    def display_name(self) -> str:
        return self.name or DELETED_USER_NAME

    @property
    def deleted(self) -> bool:
        return self.name is None


class User(Base):
    """An account. Deletion erases its personal data and keeps the id that History refers to."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        CheckConstraint("char_length(display_name) BETWEEN 1 AND 40", name="display_name_length"),
        CheckConstraint("(deleted_at IS NULL) = (email IS NOT NULL)", name="email_until_deleted"),
        CheckConstraint("deleted_at IS NULL OR display_name IS NULL", name="name_until_deleted"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    notification_delivery_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]

    couple_id: Mapped[UUID | None] = column_property(
        select(Membership.couple_id)
        .where(Membership.user_id == id, Membership.is_current)
        .correlate_except(Membership)
        .scalar_subquery()
    )
