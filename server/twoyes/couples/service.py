"""Pairing: one partner creates a couple, and the other joins it with the invite code."""

from datetime import timedelta

from sqlalchemy import delete, select

from twoyes.clock import get_current_time
from twoyes.couples.access import lock_couples, lock_current_couple
from twoyes.couples.currencies import get_currency_exponent
from twoyes.couples.invites import replace_invite
from twoyes.couples.models import BuiltinCategoryKey, Category, Couple, CoupleStatus, Invite
from twoyes.errors import ApiError, BadRequestError, ConflictError, ErrorCode
from twoyes.extensions import db
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.notifications.models import NotificationType
from twoyes.notifications.service import add_notification
from twoyes.rate_limits.service import RateLimit, enforce_rate_limits, record_attempt
from twoyes.users.models import Membership, User
from twoyes.users.service import lock_user

FAILED_JOIN_LIMITS = (RateLimit(10, timedelta(hours=1)),)


def create_couple(user: User, display_name: str, currency: str) -> Couple:
    """Create a couple with the built-in categories, an invite, and `user` as its only member."""
    lock_user(user)
    if user.couple_id is not None:
        raise ConflictError(ErrorCode.ALREADY_PAIRED, f"user {user.id} already has a couple")

    categories = [
        Category(name=key.category_name, builtin_key=key, position=position)
        for position, key in enumerate(BuiltinCategoryKey)
    ]
    couple = Couple(
        currency=currency, currency_exponent=get_currency_exponent(currency), categories=categories
    )
    db.session.add(couple)
    _add_member(couple, user, display_name)
    replace_invite(couple, user)

    announce_change(ResourceType.COUPLE, couple.id, couple.member_ids)
    db.session.commit()
    return couple


def renew_invite(user: User) -> Invite:
    """Replace the invite of the user's couple, which must still be waiting for a partner."""
    lock_user(user)
    couple = lock_current_couple(user)
    if couple is None:
        raise ConflictError(ErrorCode.COUPLE_NOT_ACTIVE, f"user {user.id} has no couple")
    if couple.status is CoupleStatus.ACTIVE:
        raise ConflictError(ErrorCode.COUPLE_FULL, f"couple {couple.id} has two members")

    invite = replace_invite(couple, user)

    announce_change(ResourceType.COUPLE, couple.id, couple.member_ids)
    db.session.commit()
    return invite


def join_couple(user: User, display_name: str, code: str) -> Couple:
    """Add the user to the couple of invite `code`. Refusals count toward a rate limit."""
    lock_user(user)
    rate_limit_key = f"failed_join:{user.id}"
    enforce_rate_limits(rate_limit_key, FAILED_JOIN_LIMITS)
    try:
        couple = _accept_invite(user, display_name, code)
    except ApiError:
        record_attempt(rate_limit_key)
        db.session.commit()
        raise
    db.session.commit()
    return couple


def delete_couple(couple: Couple) -> None:
    """Delete the couple. Foreign keys cascade to all of its data."""
    db.session.execute(delete(Couple).where(Couple.id == couple.id))


def _accept_invite(user: User, display_name: str, code: str) -> Couple:
    couple_id = db.session.scalar(select(Invite.couple_id).where(Invite.code == code))
    couples = lock_couples([couple_id, user.couple_id])
    own_couple = couples.get(user.couple_id)
    if own_couple and own_couple.status is CoupleStatus.ACTIVE:
        if own_couple.id == couple_id:
            return own_couple
        raise ConflictError(ErrorCode.ALREADY_PAIRED, f"user {user.id} already has a partner")
    # Read again under the lock, because the code may have been used or replaced meanwhile.
    invite = db.session.scalar(select(Invite).filter_by(code=code, couple_id=couple_id))
    _consume_invite(invite, user)

    # Both partners may have created a couple before one of them joins the other.
    if own_couple and own_couple.status is CoupleStatus.PAIRING:
        delete_couple(own_couple)
    couple = couples[couple_id]
    couple.status = CoupleStatus.ACTIVE
    _add_member(couple, user, display_name)

    add_notification(
        NotificationType.PARTNER_JOINED,
        recipient_id=couple.get_partner_id(user.id),
        couple_id=couple.id,
        actor=user,
    )
    announce_change(ResourceType.COUPLE, couple.id, couple.member_ids)
    return couple


def _consume_invite(invite: Invite | None, user: User) -> None:
    if invite and invite.used:
        raise ConflictError(ErrorCode.COUPLE_FULL, "the invite's couple has two members")
    if invite and invite.created_by == user.id:
        raise BadRequestError(ErrorCode.OWN_INVITE, f"user {user.id} created this invite")
    if invite is None or invite.expires_at <= get_current_time():
        raise BadRequestError(ErrorCode.INVALID_INVITE, "the invite code is unknown or expired")
    invite.used = True


def _add_member(couple: Couple, user: User, display_name: str) -> None:
    user.display_name = display_name
    couple.members.append(
        Membership(user_id=user.id, name=display_name, position=len(couple.members))
    )
    db.session.flush()
    db.session.expire(user, ["couple_id"])
