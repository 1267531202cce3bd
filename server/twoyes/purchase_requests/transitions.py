"""Checks and applies the transitions of the state machine."""

from datetime import datetime, timedelta

from twoyes.clock import get_current_time
from twoyes.errors import ConflictError, ErrorCode, ForbiddenError, InvalidFieldsError
from twoyes.purchase_requests.models import (
    PurchaseRequest,
    RequestEvent,
    RequestEventType,
    RequestStatus,
)
from twoyes.purchase_requests.schemas import TransitionBody
from twoyes.purchase_requests.state_machine import (
    OPEN_STATUSES,
    TRANSITIONS,
    RequestAction,
    Role,
    get_available_actions,
    get_role,
)
from twoyes.purchase_requests.timeline import append_event
from twoyes.users.models import User

ERROR_CODES_BY_WRONG_ROLE = {
    Role.REQUESTER: ErrorCode.OWN_REQUEST,
    Role.RESPONDER: ErrorCode.NOT_REQUESTER,
}


def check_transition(request: PurchaseRequest, body: TransitionBody, actor: User) -> None:
    """Raise an ApiError unless `actor` may apply the transition to the request as it is now."""
    role = get_role(actor.id, request.requester_id)
    if role not in TRANSITIONS[body.action].roles:
        raise ForbiddenError(ERROR_CODES_BY_WRONG_ROLE[role], f"the {role} cannot {body.action}")
    if body.version != request.version:
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT, f"request {request.id} has version {request.version}"
        )
    if body.action not in get_available_actions(request.status, role, bought=request.bought):
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION,
            f"{body.action} is not available for request {request.id} ({request.status})",
        )
    is_compromise = body.action is RequestAction.PROPOSE_COMPROMISE
    if is_compromise and (body.compromise_amount_minor or 0) >= request.amount_minor:
        raise InvalidFieldsError({"compromiseAmountMinor": "Input should be less than amountMinor"})


def apply_transition(request: PurchaseRequest, body: TransitionBody, actor: User | None) -> None:
    """Move the request to its next version, and append the event of that version."""
    now = get_current_time()
    transition = TRANSITIONS[body.action]
    event = RequestEvent(
        id=body.event_id,
        type=transition.event_type,
        actor_id=actor.id if actor else None,
        note=body.note,
    )
    _set_status(request, transition.to_status or request.paused_from_status or request.status, now)
    _store_terms(request, event, body, now)
    if event.type is RequestEventType.ANSWERED:
        event.answer = request.status
    request.version += 1
    append_event(request, event, now)


def apply_system_transition(request: PurchaseRequest, action: RequestAction) -> None:
    """Apply a transition that neither partner asked for."""
    apply_transition(request, TransitionBody(action=action, version=request.version), actor=None)


def _set_status(request: PurchaseRequest, status: RequestStatus, now: datetime) -> None:
    request.paused_from_status = request.status if status is RequestStatus.PAUSED else None
    request.pause_until = None
    request.status = status
    if status not in OPEN_STATUSES and request.closed_at is None:
        request.closed_at = now


def _store_terms(
    request: PurchaseRequest, event: RequestEvent, body: TransitionBody, now: datetime
) -> None:
    """Store the fields that belong to the action, and ignore the other fields of `body`."""
    match body.action:
        case RequestAction.APPROVE_WITH_CONDITIONS:
            request.conditions = body.note
        case RequestAction.PROPOSE_COMPROMISE:
            request.compromise_note = body.note
            request.compromise_amount_minor = body.compromise_amount_minor
            event.compromise_amount_minor = body.compromise_amount_minor
        case RequestAction.ACCEPT_COMPROMISE:
            event.compromise_amount_minor = request.compromise_amount_minor
        case RequestAction.REJECT_COMPROMISE:
            request.compromise_note = None
            request.compromise_amount_minor = None
        case RequestAction.PAUSE if body.duration_hours:
            request.pause_until = now + timedelta(hours=body.duration_hours)
            event.duration_hours = body.duration_hours
        case RequestAction.MARK_BOUGHT:
            request.bought = True
