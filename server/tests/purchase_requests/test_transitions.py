from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api_client import get_error, pluck


@pytest.mark.parametrize(
    ("status", "role", "action", "expected_type", "expected_answer"),
    [
        ("pending", "responder", "approve", "answered", "approved"),
        ("pending", "responder", "decline", "answered", "declined"),
        ("pending", "responder", "approve_with_conditions", "answered", "approved_with_conditions"),
        ("pending", "responder", "propose_compromise", "compromise_proposed", None),
        ("compromise_proposed", "requester", "accept_compromise", "compromise_accepted", None),
        ("compromise_proposed", "requester", "reject_compromise", "compromise_rejected", None),
        ("pending", "responder", "pause", "paused", None),
        ("paused", "responder", "resume", "resumed", None),
        ("pending", "requester", "withdraw", "withdrawn", None),
        ("approved", "requester", "mark_bought", "bought", None),
    ],
)
def test_action_appends_its_event(couple, status, role, action, expected_type, expected_answer):
    request = couple.create_request(status)

    event = couple.apply_action(request, role, action).json["events"][-1]

    assert (event["type"], event["answer"]) == (expected_type, expected_answer)
    assert event["actorId"] == couple.get_member(role).id


@pytest.mark.parametrize(
    ("action", "expected_type"),
    [
        ("approve", "request_approved"),
        ("decline", "request_declined"),
        ("approve_with_conditions", "request_approved_with_conditions"),
        ("propose_compromise", "compromise_proposed"),
        ("pause", "request_paused"),
    ],
)
def test_action_of_the_responder_notifies_the_requester(
    couple, requester, pending_request, action, expected_type
):
    couple.apply_action(pending_request, "responder", action)

    assert requester.list_notifications()[0]["type"] == expected_type


@pytest.mark.parametrize(
    ("status", "action", "expected_type"),
    [
        ("compromise_proposed", "accept_compromise", "compromise_accepted"),
        ("compromise_proposed", "reject_compromise", "compromise_rejected"),
        ("pending", "pause", "request_paused"),
        ("pending", "withdraw", "request_withdrawn"),
        ("approved", "mark_bought", "request_bought"),
    ],
)
def test_action_of_the_requester_notifies_the_responder(
    couple, responder, status, action, expected_type
):
    request = couple.create_request(status)

    couple.apply_action(request, "requester", action)

    assert responder.list_notifications()[0]["type"] == expected_type


@pytest.mark.parametrize("action", ["approve", "decline", "approve_with_conditions"])
def test_answer_closes_the_request(clock, couple, pending_request, action):
    clock.shift(timedelta(minutes=5))

    response = couple.apply_action(pending_request, "responder", action)

    assert response.json["closedAt"] == "2040-03-01T12:05:00Z"


@pytest.mark.parametrize("action", ["approve", "decline"])
def test_yes_and_no_take_an_optional_note(responder, pending_request, action):
    response = responder.transition_request(pending_request, action, note=" Thanks for asking ")

    assert response.json["events"][-1]["note"] == "Thanks for asking"


def test_note_of_a_conditional_yes_becomes_the_conditions(responder, pending_request):
    response = responder.transition_request(
        pending_request, "approve_with_conditions", note="after payday"
    )

    assert response.json["conditions"] == "after payday"


@pytest.mark.parametrize("action", ["approve_with_conditions", "propose_compromise"])
@pytest.mark.parametrize("fields", [{}, {"note": None}, {"note": "  "}])
def test_conditions_and_compromise_require_a_note(responder, pending_request, action, fields):
    response = responder.transition_request(pending_request, action, **fields)

    assert response.json["fields"] == {"note": "Field required for this action"}


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 422)])
def test_note_has_at_most_300_characters(responder, pending_request, length, expected_status):
    response = responder.transition_request(pending_request, "approve", note="🎁" * length)

    assert response.status_code == expected_status


def test_fields_of_other_actions_are_ignored(responder, pending_request):
    response = responder.transition_request(
        pending_request, "approve", compromise_amount_minor=100, duration_hours=1
    )

    assert (response.json["compromiseAmountMinor"], response.json["pauseUntil"]) == (None, None)


def test_unknown_action_is_refused(responder, pending_request):
    response = responder.transition_request(pending_request, "veto")

    assert list(response.json["fields"]) == ["action"]


def test_unknown_request_is_not_found(responder):
    response = responder.transition_request({"id": uuid4(), "version": 1}, "approve")

    assert get_error(response) == (404, "not_found")


def test_stale_version_is_a_conflict(requester, responder, pending_request):
    requester.transition_request(pending_request, "withdraw")

    response = responder.transition_request(pending_request, "approve")

    assert get_error(response) == (409, "version_conflict")


def test_stale_version_is_a_conflict_even_if_the_status_is_the_same_again(couple, responder):
    request = couple.create_request("paused")
    couple.apply_action(request, "requester", "resume")

    response = responder.transition_request(request, "approve", version=1)

    assert get_error(response) == (409, "version_conflict")


def test_mark_bought_sets_bought(couple, requester):
    request = couple.create_request("approved")

    response = requester.transition_request(request, "mark_bought")

    assert response.json["bought"] is True


def test_mark_bought_keeps_the_closing_time(clock, couple, requester):
    request = couple.create_request("approved")
    clock.shift(timedelta(days=2))

    response = requester.transition_request(request, "mark_bought")

    assert response.json["closedAt"] == "2040-03-01T12:00:00Z"


def test_request_is_marked_as_bought_once(couple, requester):
    request = requester.transition_request(couple.create_request("approved"), "mark_bought").json

    response = requester.transition_request(request, "mark_bought")

    assert get_error(response) == (409, "invalid_transition")


def test_time_alone_never_decides_a_request(clock, requester, pending_request):
    clock.shift(timedelta(days=80))

    requests = requester.list_requests()

    assert pluck(requests, "status") == ["pending"]
