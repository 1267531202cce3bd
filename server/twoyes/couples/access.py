"""Finds the couples that a user may read, and locks them for writing.

Every write to a couple's data holds the lock on the couple's row, which serializes those writes.
"""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, selectinload

from twoyes.couples.models import Category, Couple, CoupleStatus
from twoyes.errors import ConflictError, ErrorCode, NotFoundError
from twoyes.extensions import db
from twoyes.users.models import Membership, User

# After waiting for a lock, PostgreSQL rereads the locked row but not the joined ones. Use this
# only for a couple that already had both members, whose ids never change.
LOCK_PAIRED_COUPLE = (
    select(Couple)
    .options(joinedload(Couple.members, innerjoin=True))
    .with_for_update(key_share=True, of=Couple)
    .execution_options(populate_existing=True)
)
LOCK_ACTIVE_COUPLE = LOCK_PAIRED_COUPLE.where(
    Couple.id == bindparam("couple_id"), Couple.status == CoupleStatus.ACTIVE
)
SELECT_CATEGORY = select(Category).where(Category.id == bindparam("category_id"))


def lock_active_couple(user: User) -> Couple:
    """Lock the user's couple, or raise `couple_not_active` unless it has two current members."""
    couples = db.session.scalars(LOCK_ACTIVE_COUPLE, {"couple_id": user.couple_id})
    couple = couples.unique().one_or_none()
    if couple is None:
        raise ConflictError(ErrorCode.COUPLE_NOT_ACTIVE, f"user {user.id} has no active couple")
    return couple


def lock_couples(couple_ids: Iterable[UUID | None]) -> dict[UUID | None, Couple]:
    """Lock couples of any status in id order, and return them by id.

    None, such as the `couple_id` of an unpaired user, is skipped like any unknown id.
    """
    couples = db.session.scalars(
        select(Couple)
        .where(Couple.id.in_(couple_ids))
        .order_by(Couple.id)
        .options(selectinload(Couple.members), selectinload(Couple.invite))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {couple.id: couple for couple in couples}


def lock_current_couple(user: User) -> Couple | None:
    """Lock the user's pairing or active couple, if there is one. Call `lock_user` first."""
    couple = lock_couples([user.couple_id]).get(user.couple_id)
    if couple is None or couple.status is CoupleStatus.DISSOLVED:
        return None
    return couple


def require_active_couple(couple: Couple) -> None:
    if couple.status is not CoupleStatus.ACTIVE:
        raise ConflictError(ErrorCode.COUPLE_NOT_ACTIVE, f"couple {couple.id} is {couple.status}")


def resolve_couple_id(user: User, couple_id: UUID | None) -> UUID:
    """Return `couple_id` if the user is or was a member. None selects the current couple."""
    couple_id = couple_id or user.couple_id
    if couple_id is None:
        raise ConflictError(ErrorCode.COUPLE_NOT_ACTIVE, f"user {user.id} has no couple")
    if couple_id != user.couple_id and db.session.get(Membership, (user.id, couple_id)) is None:
        raise NotFoundError(f"couple {couple_id} not found")
    return couple_id


def list_couples(user: User) -> Sequence[Couple]:
    """Return the user's current and past couples, newest first."""
    couples = db.session.scalars(
        select(Couple)
        .where(Couple.members.any(Membership.user_id == user.id))
        .order_by(Couple.created_at.desc())
        .options(joinedload(Couple.members, innerjoin=True))
    )
    return couples.unique().all()


def get_category(couple: Couple, category_id: UUID) -> Category:
    """Return a category of `couple`, archived or not."""
    category = db.session.scalar(SELECT_CATEGORY, {"category_id": category_id})
    if category is None or category.couple_id != couple.id:
        raise NotFoundError(f"category {category_id} not found")
    return category
