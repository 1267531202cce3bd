"""Every combination of status, role and action, against a table independent of the server's."""

from itertools import product

import pytest

from tests.support.api_client import get_error
from twoyes.purchase_requests.models import RequestStatus
from twoyes.purchase_requests.state_machine import RequestAction

STATUSES = [status.value for status in RequestStatus]
ROLES = ["requester", "responder"]
ACTIONS = [action.value for action in RequestAction]

NEXT_STATUSES = {
    ("pending", "responder", "approve"): "approved",
    ("pending", "responder", "decline"): "declined",
    ("pending", "responder", "approve_with_conditions"): "approved_with_conditions",
    ("pending", "responder", "propose_compromise"): "compromise_proposed",
    ("pending", "responder", "pause"): "paused",
    ("pending", "requester", "pause"): "paused",
    ("pending", "requester", "withdraw"): "withdrawn",
    ("compromise_proposed", "requester", "accept_compromise"): "compromise_accepted",
    ("compromise_proposed", "requester", "reject_compromise"): "pending",
    ("compromise_proposed", "requester", "pause"): "paused",
    ("compromise_proposed", "requester", "withdraw"): "withdrawn",
    ("compromise_proposed", "responder", "pause"): "paused",
    ("paused", "requester", "resume"): "pending",
    ("paused", "requester", "withdraw"): "withdrawn",
    ("paused", "responder", "resume"): "pending",
    ("auto_approved", "requester", "mark_bought"): "auto_approved",
    ("approved", "requester", "mark_bought"): "approved",
    ("approved_with_conditions", "requester", "mark_bought"): "approved_with_conditions",
    ("compromise_accepted", "requester", "mark_bought"): "compromise_accepted",
}

WRONG_ROLE_ERRORS = {
    ("requester", "approve"): (403, "own_request"),
    ("requester", "decline"): (403, "own_request"),
    ("requester", "approve_with_conditions"): (403, "own_request"),
    ("requester", "propose_compromise"): (403, "own_request"),
    ("responder", "accept_compromise"): (403, "not_requester"),
    ("responder", "reject_compromise"): (403, "not_requester"),
    ("responder", "withdraw"): (403, "not_requester"),
    ("responder", "mark_bought"): (403, "not_requester"),
}

REFUSALS = [
    (status, role, action, WRONG_ROLE_ERRORS.get((role, action), (409, "invalid_transition")))
    for status, role, action in product(STATUSES, ROLES, ACTIONS)
    if (status, role, action) not in NEXT_STATUSES
]

AVAILABLE_ACTIONS = [
    (status, role, [action for action in ACTIONS if (status, role, action) in NEXT_STATUSES])
    for status, role in product(STATUSES, ROLES)
]


@pytest.mark.parametrize(("status", "role", "action"), NEXT_STATUSES)
def test_allowed_action_leads_to_its_status(couple, status, role, action):
    request = couple.create_request(status)

    response = couple.apply_action(request, role, action)

    assert response.json["status"] == NEXT_STATUSES[status, role, action]


@pytest.mark.parametrize(("status", "role", "action"), NEXT_STATUSES)
def test_response_of_an_action_equals_the_next_read(couple, status, role, action):
    request = couple.create_request(status)

    response = couple.apply_action(request, role, action)

    assert response.json == couple.get_member(role).get_request(request)


@pytest.mark.parametrize(("status", "role", "action", "expected_error"), REFUSALS)
def test_any_other_action_is_refused(couple, status, role, action, expected_error):
    request = couple.create_request(status)

    response = couple.apply_action(request, role, action)

    assert get_error(response) == expected_error


@pytest.mark.parametrize(("status", "role", "expected_actions"), AVAILABLE_ACTIONS)
def test_available_actions_are_the_allowed_ones(couple, status, role, expected_actions):
    request = couple.create_request(status)

    detail = couple.get_member(role).get_request(request)

    assert detail["availableActions"] == expected_actions
