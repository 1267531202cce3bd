from datetime import timedelta

import pytest

from tests.support.api_client import get_error, pluck

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def unanswered_request(clock, pending_request):
    """A request that has been pending for one hour."""
    clock.shift(timedelta(hours=1))
    return pending_request


def test_reminder_is_added_to_the_timeline(requester, unanswered_request):
    response = requester.send_reminder(unanswered_request)

    assert response.status_code == 201
    assert pluck(response.json["events"], "type") == ["created", "reminded"]


def test_reminder_notifies_the_partner(requester, responder, unanswered_request):
    requester.send_reminder(unanswered_request)

    assert responder.list_notifications()[0]["type"] == "request_reminded"


def test_reminder_keeps_the_version(requester, unanswered_request):
    response = requester.send_reminder(unanswered_request)

    assert response.json["version"] == 1


def test_reminder_is_refused_within_the_first_hour(clock, requester, pending_request):
    clock.shift(timedelta(minutes=59))

    response = requester.send_reminder(pending_request)

    assert get_error(response) == (409, "reminder_not_available")


def test_second_reminder_is_refused(clock, requester, unanswered_request):
    requester.send_reminder(unanswered_request)
    clock.shift(timedelta(days=1))

    response = requester.send_reminder(unanswered_request)

    assert get_error(response) == (409, "reminder_not_available")


@pytest.mark.parametrize("status", ["compromise_proposed", "paused", "approved"])
def test_reminder_is_refused_unless_the_request_is_pending(clock, couple, requester, status):
    request = couple.create_request(status)
    clock.shift(timedelta(hours=1))

    response = requester.send_reminder(request)

    assert get_error(response) == (409, "reminder_not_available")


def test_responder_cannot_send_the_reminder(responder, unanswered_request):
    response = responder.send_reminder(unanswered_request)

    assert get_error(response) == (403, "not_requester")


def test_responder_is_offered_no_reminder(responder, pending_request):
    assert responder.get_request(pending_request)["reminderAvailableAt"] is None


def test_reminder_is_no_longer_offered_once_sent(requester, unanswered_request):
    response = requester.send_reminder(unanswered_request)

    assert response.json["reminderAvailableAt"] is None


def test_delay_restarts_when_a_pause_ends(clock, couple, requester):
    request = couple.create_request("paused")
    clock.shift(timedelta(minutes=30))

    response = requester.transition_request(request, "resume")

    assert response.json["reminderAvailableAt"] == "2040-03-01T13:30:00Z"


def test_comment_does_not_restart_the_delay(clock, requester, pending_request):
    clock.shift(timedelta(minutes=30))

    response = requester.add_comment(pending_request)

    assert response.json["reminderAvailableAt"] == "2040-03-01T13:00:00Z"
