"""The state machine of a request. Validation and `availableActions` both read TRANSITIONS."""

from collections.abc import Set
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from uuid import UUID

from twoyes.notifications.models import NotificationType
from twoyes.purchase_requests.models import RequestEventType, RequestStatus


class RequestAction(StrEnum):
    APPROVE = auto()
    DECLINE = auto()
    APPROVE_WITH_CONDITIONS = auto()
    PROPOSE_COMPROMISE = auto()
    ACCEPT_COMPROMISE = auto()
    REJECT_COMPROMISE = auto()
    PAUSE = auto()
    RESUME = auto()
    WITHDRAW = auto()
    MARK_BOUGHT = auto()


class Role(StrEnum):
    REQUESTER = auto()
    RESPONDER = auto()


@dataclass(frozen=True)
class Transition:
    roles: Set[Role]
    from_statuses: Set[RequestStatus]
    # None returns a paused request to its previous status, and keeps any other status.
    to_status: RequestStatus | None
    event_type: RequestEventType
    notification_type: NotificationType


AWAITING_ANSWER_STATUSES = {RequestStatus.PENDING, RequestStatus.COMPROMISE_PROPOSED}
OPEN_STATUSES = {*AWAITING_ANSWER_STATUSES, RequestStatus.PAUSED}
APPROVED_STATUSES = {
    RequestStatus.AUTO_APPROVED,
    RequestStatus.APPROVED,
    RequestStatus.APPROVED_WITH_CONDITIONS,
    RequestStatus.COMPROMISE_ACCEPTED,
}

TRANSITIONS = {
    RequestAction.APPROVE: Transition(
        roles={Role.RESPONDER},
        from_statuses={RequestStatus.PENDING},
        to_status=RequestStatus.APPROVED,
        event_type=RequestEventType.ANSWERED,
        notification_type=NotificationType.REQUEST_APPROVED,
    ),
    RequestAction.DECLINE: Transition(
        roles={Role.RESPONDER},
        from_statuses={RequestStatus.PENDING},
        to_status=RequestStatus.DECLINED,
        event_type=RequestEventType.ANSWERED,
        notification_type=NotificationType.REQUEST_DECLINED,
    ),
    RequestAction.APPROVE_WITH_CONDITIONS: Transition(
        roles={Role.RESPONDER},
        from_statuses={RequestStatus.PENDING},
        to_status=RequestStatus.APPROVED_WITH_CONDITIONS,
        event_type=RequestEventType.ANSWERED,
        notification_type=NotificationType.REQUEST_APPROVED_WITH_CONDITIONS,
    ),
    RequestAction.PROPOSE_COMPROMISE: Transition(
        roles={Role.RESPONDER},
        from_statuses={RequestStatus.PENDING},
        to_status=RequestStatus.COMPROMISE_PROPOSED,
        event_type=RequestEventType.COMPROMISE_PROPOSED,
        notification_type=NotificationType.COMPROMISE_PROPOSED,
    ),
    RequestAction.ACCEPT_COMPROMISE: Transition(
        roles={Role.REQUESTER},
        from_statuses={RequestStatus.COMPROMISE_PROPOSED},
        to_status=RequestStatus.COMPROMISE_ACCEPTED,
        event_type=RequestEventType.COMPROMISE_ACCEPTED,
        notification_type=NotificationType.COMPROMISE_ACCEPTED,
    ),
    RequestAction.REJECT_COMPROMISE: Transition(
        roles={Role.REQUESTER},
        from_statuses={RequestStatus.COMPROMISE_PROPOSED},
        to_status=RequestStatus.PENDING,
        event_type=RequestEventType.COMPROMISE_REJECTED,
        notification_type=NotificationType.COMPROMISE_REJECTED,
    ),
    RequestAction.PAUSE: Transition(
        roles={Role.REQUESTER, Role.RESPONDER},
        from_statuses=AWAITING_ANSWER_STATUSES,
        to_status=RequestStatus.PAUSED,
        event_type=RequestEventType.PAUSED,
        notification_type=NotificationType.REQUEST_PAUSED,
    ),
    RequestAction.RESUME: Transition(
        roles={Role.REQUESTER, Role.RESPONDER},
        from_statuses={RequestStatus.PAUSED},
        to_status=None,
        event_type=RequestEventType.RESUMED,
        notification_type=NotificationType.PAUSE_ENDED,
    ),
    RequestAction.WITHDRAW: Transition(
        roles={Role.REQUESTER},
        from_statuses=OPEN_STATUSES,
        to_status=RequestStatus.WITHDRAWN,
        event_type=RequestEventType.WITHDRAWN,
        notification_type=NotificationType.REQUEST_WITHDRAWN,
    ),
    RequestAction.MARK_BOUGHT: Transition(
        roles={Role.REQUESTER},
        from_statuses=APPROVED_STATUSES,
        to_status=None,
        event_type=RequestEventType.BOUGHT,
        notification_type=NotificationType.REQUEST_BOUGHT,
    ),
}


def get_role(user_id: UUID, requester_id: UUID) -> Role:
    return Role.REQUESTER if user_id == requester_id else Role.RESPONDER


@cache
def get_available_actions(
    status: RequestStatus, role: Role, *, bought: bool
) -> tuple[RequestAction, ...]:
    if bought:
        return ()
    return tuple(
        action
        for action, transition in TRANSITIONS.items()
        if role in transition.roles and status in transition.from_statuses
    )
