"""Reads of a couple's rules and rule changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from twoyes.couples.access import resolve_couple_id
from twoyes.couples.models import Couple
from twoyes.errors import NotFoundError
from twoyes.extensions import db
from twoyes.rules import schemas
from twoyes.rules.models import Agreement, RuleChange
from twoyes.users.models import Membership, User


def get_rules(user: User, couple_id: UUID | None) -> schemas.Rules:
    """Return the rules of the user's current couple, or of the past couple `couple_id`."""
    couple_id = resolve_couple_id(user, couple_id)
    couple = db.session.get(Couple, couple_id)
    if couple is None:
        raise NotFoundError(f"couple {couple_id} not found")
    return schemas.Rules(
        approval_limit_minor=couple.approval_limit_minor,
        categories=couple.categories,
        agreements=list_active_agreements(couple.id),
        pending_changes=list_pending_changes(couple.id),
    )


def get_rule_change(user: User, rule_change_id: UUID) -> RuleChange:
    """Return a rule change of the user's current or past couple."""
    rule_change = db.session.scalar(
        select(RuleChange)
        .join(Membership, Membership.couple_id == RuleChange.couple_id)
        .where(RuleChange.id == rule_change_id, Membership.user_id == user.id)
    )
    if rule_change is None:
        raise NotFoundError(f"rule change {rule_change_id} not found")
    return rule_change


def list_active_agreements(couple_id: UUID) -> Sequence[Agreement]:
    return db.session.scalars(
        select(Agreement)
        .where(Agreement.couple_id == couple_id, Agreement.active)
        .order_by(Agreement.created_at)
    ).all()


def list_pending_changes(couple_id: UUID) -> Sequence[RuleChange]:
    return db.session.scalars(
        select(RuleChange)
        .where(RuleChange.couple_id == couple_id, RuleChange.decided_at.is_(None))
        .order_by(RuleChange.created_at.desc())
    ).all()
