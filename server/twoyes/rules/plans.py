"""Validates each kind of proposal against the current rules, and computes its effect.

A proposal is planned twice: when it is made, to store its values, and when it is confirmed, to
apply it. So every check also holds for rules that changed in between.
"""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from twoyes.couples.access import get_category
from twoyes.couples.models import Category, Couple, fold_case
from twoyes.errors import ConflictError, ErrorCode, InvalidFieldsError, NotFoundError
from twoyes.extensions import db
from twoyes.purchase_requests.models import PurchaseRequest
from twoyes.rules import schemas
from twoyes.rules.models import Agreement, RuleChangeKind, RuleValue
from twoyes.rules.queries import list_active_agreements

MAX_CUSTOM_CATEGORIES = 30


@dataclass(frozen=True, kw_only=True)
class Plan:
    """The values that a rule change stores, and the function that applies it."""

    target_key: str
    target_id: UUID | None = None
    label: str | None = None
    old_value: RuleValue = None
    new_value: RuleValue = None
    apply: Callable[[], None]


def plan_proposal(couple: Couple, proposal: schemas.Proposal) -> Plan:
    """Return the plan for a proposal to a locked couple, or raise the reason to refuse it."""
    match proposal.kind:
        case RuleChangeKind.LIMIT:
            return _plan_limit(couple, proposal.payload)
        case RuleChangeKind.ALWAYS_ASK:
            return _plan_always_ask(couple, proposal.payload)
        case RuleChangeKind.AGREEMENT_ADD:
            return _plan_agreement_add(couple, proposal.payload)
        case RuleChangeKind.AGREEMENT_REMOVE:
            return _plan_agreement_remove(couple, proposal.payload)
        case RuleChangeKind.CATEGORY_ADD:
            return _plan_category_add(couple, proposal.payload)
        case RuleChangeKind.CATEGORY_ARCHIVE:
            return _plan_category_archive(couple, proposal.payload)


def _plan_limit(couple: Couple, payload: schemas.LimitPayload) -> Plan:
    if payload.approval_limit_minor == couple.approval_limit_minor:
        raise ConflictError(ErrorCode.UNCHANGED_VALUE, "approvalLimitMinor has this value already")

    def set_limit() -> None:
        couple.approval_limit_minor = payload.approval_limit_minor

    return Plan(
        target_key="",
        old_value=couple.approval_limit_minor,
        new_value=payload.approval_limit_minor,
        apply=set_limit,
    )


def _plan_always_ask(couple: Couple, payload: schemas.AlwaysAskPayload) -> Plan:
    category = get_category(couple, payload.category_id)
    if payload.always_ask == category.always_ask:
        raise ConflictError(ErrorCode.UNCHANGED_VALUE, "alwaysAsk has this value already")

    def set_always_ask() -> None:
        category.always_ask = payload.always_ask

    return Plan(
        target_key=str(category.id),
        target_id=category.id,
        label=category.name,
        old_value=category.always_ask,
        new_value=payload.always_ask,
        apply=set_always_ask,
    )


def _plan_agreement_add(couple: Couple, payload: schemas.AgreementAddPayload) -> Plan:
    if payload.source_request_id is not None:
        _require_closed_request(couple, payload.source_request_id)
    folded_text = fold_case(payload.text)
    agreements = list_active_agreements(couple.id)
    if any(fold_case(agreement.text) == folded_text for agreement in agreements):
        raise ConflictError(ErrorCode.UNCHANGED_VALUE, "an agreement has this text already")

    def add_agreement() -> None:
        agreement = Agreement(
            couple_id=couple.id, text=payload.text, source_request_id=payload.source_request_id
        )
        db.session.add(agreement)

    return Plan(
        target_key=folded_text, label=payload.text, new_value=payload.text, apply=add_agreement
    )


def _plan_agreement_remove(couple: Couple, payload: schemas.AgreementRemovePayload) -> Plan:
    agreement = db.session.get(Agreement, payload.agreement_id)
    if agreement is None or agreement.couple_id != couple.id:
        raise NotFoundError(f"agreement {payload.agreement_id} not found")
    if not agreement.active:
        raise ConflictError(ErrorCode.UNCHANGED_VALUE, f"agreement {agreement.id} is removed")

    def remove_agreement() -> None:
        agreement.active = False

    return Plan(
        target_key=str(agreement.id),
        target_id=agreement.id,
        label=agreement.text,
        old_value=agreement.text,
        apply=remove_agreement,
    )


def _plan_category_add(couple: Couple, payload: schemas.CategoryAddPayload) -> Plan:
    """Plan a new category, or the restoration of an archived category with the same name."""
    folded_name = fold_case(payload.name)
    existing = {category.folded_name: category for category in couple.categories}.get(folded_name)
    if existing and not existing.archived:
        raise ConflictError(ErrorCode.DUPLICATE_CATEGORY, f"category {existing.id} has this name")
    if existing is None or existing.builtin_key is None:
        _enforce_custom_category_limit(couple)

    def add_category() -> None:
        if existing:
            existing.archived = False
        else:
            couple.categories.append(Category(name=payload.name, position=len(couple.categories)))

    name = existing.name if existing else payload.name
    return Plan(
        target_key=folded_name,
        target_id=existing.id if existing else None,
        label=name,
        new_value=name,
        apply=add_category,
    )


def _plan_category_archive(couple: Couple, payload: schemas.CategoryArchivePayload) -> Plan:
    category = get_category(couple, payload.category_id)
    if category.archived:
        raise ConflictError(ErrorCode.UNCHANGED_VALUE, f"category {category.id} is archived")
    if all(other.archived for other in couple.categories if other is not category):
        raise ConflictError(ErrorCode.LAST_CATEGORY, f"category {category.id} is the last one")

    def archive_category() -> None:
        category.archived = True

    return Plan(
        target_key=str(category.id),
        target_id=category.id,
        label=category.name,
        old_value=category.name,
        apply=archive_category,
    )


def _require_closed_request(couple: Couple, request_id: UUID) -> None:
    request = db.session.get(PurchaseRequest, request_id)
    if request is None or request.couple_id != couple.id:
        raise NotFoundError(f"request {request_id} not found")
    if request.closed_at is None:
        raise InvalidFieldsError({"sourceRequestId": "Input should be the id of a closed request"})


def _enforce_custom_category_limit(couple: Couple) -> None:
    custom_count = sum(
        category.builtin_key is None and not category.archived for category in couple.categories
    )
    if custom_count >= MAX_CUSTOM_CATEGORIES:
        raise ConflictError(
            ErrorCode.CATEGORY_LIMIT_REACHED,
            f"couple {couple.id} has {MAX_CUSTOM_CATEGORIES} custom categories",
        )
