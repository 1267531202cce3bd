"""Writes to an existing request."""

from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified

from twoyes.clock import get_current_time
from twoyes.couples.access import require_active_couple
from twoyes.couples.models import Couple
from twoyes.errors import ConflictError, ErrorCode, ForbiddenError
from twoyes.extensions import db
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.notifications.models import NotificationType
from twoyes.purchase_requests.access import load_open_requests, lock_request
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent, RequestEventType
from twoyes.purchase_requests.pauses import resume_if_expired
from twoyes.purchase_requests.reminders import get_reminder_time
from twoyes.purchase_requests.schemas import CommentBody, TransitionBody
from twoyes.purchase_requests.state_machine import (
    AWAITING_ANSWER_STATUSES,
    TRANSITIONS,
    RequestAction,
)
from twoyes.purchase_requests.timeline import append_event, notify_partners
from twoyes.purchase_requests.transitions import (
    apply_system_transition,
    apply_transition,
    check_transition,
)
from twoyes.users.models import User


def transition_request(user: User, request_id: UUID, body: TransitionBody) -> PurchaseRequest:
    """Apply one of the user's available actions to the request."""
    couple, request = lock_request(user, request_id)
    if _is_retry(request, body.event_id, user):
        return request
    require_active_couple(couple)
    check_transition(request, body, user)

    apply_transition(request, body, user)

    notify_partners(couple, request, TRANSITIONS[body.action].notification_type, user)
    db.session.commit()
    return request


def add_comment(user: User, request_id: UUID, body: CommentBody) -> tuple[PurchaseRequest, bool]:
    """Add a note to the timeline. Return the request, and whether this call added the note."""
    couple, request = lock_request(user, request_id)
    if _is_retry(request, body.event_id, user):
        return request, False
    require_active_couple(couple)
    resume_if_expired(couple, request)
    if request.status not in AWAITING_ANSWER_STATUSES:
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION, f"request {request.id} is {request.status}"
        )

    event = RequestEvent(
        id=body.event_id, type=RequestEventType.COMMENTED, actor_id=user.id, note=body.note
    )
    append_event(request, event, get_current_time())

    notify_partners(couple, request, NotificationType.REQUEST_COMMENTED, user)
    db.session.commit()
    return request, True


def send_reminder(user: User, request_id: UUID) -> PurchaseRequest:
    """Remind the partner of the user's pending request."""
    couple, request = lock_request(user, request_id)
    require_active_couple(couple)
    require_requester(request, user)
    now = get_current_time()
    reminder_time = get_reminder_time(request.status, request.events)
    if reminder_time is None or reminder_time > now:
        raise ConflictError(
            ErrorCode.REMINDER_NOT_AVAILABLE, f"request {request.id} allows no reminder now"
        )

    append_event(request, RequestEvent(type=RequestEventType.REMINDED, actor_id=user.id), now)

    notify_partners(couple, request, NotificationType.REQUEST_REMINDED, user)
    db.session.commit()
    return request


def withdraw_open_requests(couple: Couple) -> None:
    """Withdraw every open request of a locked couple that is being dissolved."""
    for request in load_open_requests(couple):
        apply_system_transition(request, RequestAction.WITHDRAW)
        # The flush batches only updates of the same columns, and a paused request changes these.
        flag_modified(request, "pause_until")
        flag_modified(request, "paused_from_status")
        announce_change(ResourceType.REQUEST, request.id, couple.member_ids)


def require_requester(request: PurchaseRequest, user: User) -> None:
    if request.requester_id != user.id:
        raise ForbiddenError(
            ErrorCode.NOT_REQUESTER, f"user {user.id} did not create request {request.id}"
        )


def _is_retry(request: PurchaseRequest, event_id: UUID, user: User) -> bool:
    """Return whether the user's write with the idempotency key `event_id` is already applied."""
    event = next((event for event in request.events if event.id == event_id), None)
    if event is not None and event.actor_id != user.id:
        raise ConflictError(ErrorCode.DUPLICATE_ID, f"eventId {event_id} is in use")
    return event is not None
