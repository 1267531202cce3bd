from datetime import timedelta

import pytest

from tests.support.api_client import get_error


@pytest.mark.parametrize("role", ["requester", "responder"])
@pytest.mark.parametrize("status", ["pending", "compromise_proposed"])
def test_either_partner_comments_on_an_open_request(couple, role, status):
    request = couple.create_request(status)
    member = couple.get_member(role)

    response = member.add_comment(request, " Does it fit? ")

    event = response.json["events"][-1]
    assert (response.status_code, event["type"]) == (201, "commented")
    assert (event["actorId"], event["note"]) == (member.id, "Does it fit?")


@pytest.mark.parametrize("status", ["paused", "approved", "auto_approved", "withdrawn"])
def test_paused_or_closed_request_refuses_comments(couple, responder, status):
    request = couple.create_request(status)

    response = responder.add_comment(request)

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("status", "expected_value"),
    [("pending", True), ("compromise_proposed", True), ("paused", False), ("declined", False)],
)
def test_can_comment_follows_the_status(couple, responder, status, expected_value):
    request = couple.create_request(status)

    assert responder.get_request(request)["canComment"] is expected_value


def test_comment_keeps_the_version(responder, pending_request):
    response = responder.add_comment(pending_request)

    assert response.json["version"] == 1


def test_comment_changes_the_update_time(clock, responder, pending_request):
    clock.shift(timedelta(minutes=5))

    response = responder.add_comment(pending_request)

    assert response.json["updatedAt"] == "2040-03-01T12:05:00Z"


def test_comment_notifies_the_partner(requester, responder, pending_request):
    responder.add_comment(pending_request)

    assert requester.list_notifications()[0]["type"] == "request_commented"


@pytest.mark.parametrize("note", [" ", None, "\0", pytest.param("a" * 301, id="too-long")])
def test_invalid_note_is_refused(responder, pending_request, note):
    response = responder.add_comment(pending_request, note)

    assert list(response.json["fields"]) == ["note"]
