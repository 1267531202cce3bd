"""The app retries a write whose response was lost, with the same idempotency key."""

from tests.support.api_client import get_error, pluck

KEY = "7b0c6f0e-3c1d-4f55-9a53-0d3f4c1b2a10"


def test_repeated_create_returns_200_with_the_same_request(requester):
    first_response = requester.create_request(id=KEY)

    response = requester.create_request(id=KEY)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_repeated_create_stores_one_request(requester):
    requester.create_request(id=KEY)

    requester.create_request(id=KEY)

    assert pluck(requester.list_requests(), "id") == [KEY]


def test_repeated_create_notifies_once(requester, responder):
    requester.create_request(id=KEY)

    requester.create_request(id=KEY)

    assert pluck(responder.list_notifications(), "type") == ["request_created"]


def test_repeated_create_returns_the_current_status(couple, requester):
    couple.create_request("declined", id=KEY)

    response = requester.create_request(id=KEY)

    assert response.json["status"] == "declined"


def test_repeated_create_does_not_edit_the_request(requester):
    requester.create_request(id=KEY, title="Armchair")

    response = requester.create_request(id=KEY, title="Sofa")

    assert response.json["title"] == "Armchair"


def test_repeated_create_succeeds_after_the_couple_was_dissolved(couple, requester, responder):
    request = couple.create_request(id=KEY)
    responder.leave_couple()

    response = requester.create_request(id=KEY, category_id=request["categoryId"])

    assert (response.status_code, response.json["status"]) == (200, "withdrawn")


def test_request_id_of_the_partner_is_refused(requester, responder):
    requester.create_request(id=KEY)

    response = responder.create_request(id=KEY)

    assert get_error(response) == (409, "duplicate_id")


def test_repeated_transition_returns_200_with_the_same_request(responder, pending_request):
    first_response = responder.transition_request(pending_request, "approve", event_id=KEY)

    response = responder.transition_request(pending_request, "approve", event_id=KEY)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_repeated_transition_notifies_once(requester, responder, pending_request):
    responder.transition_request(pending_request, "approve", event_id=KEY)

    responder.transition_request(pending_request, "approve", event_id=KEY)

    assert pluck(requester.list_notifications(), "type") == ["request_approved", "partner_joined"]


def test_repeated_transition_is_not_applied_after_a_later_one(
    requester, responder, pending_request
):
    pause_fields = {"event_id": KEY, "duration_hours": 1}
    paused_request = responder.transition_request(pending_request, "pause", **pause_fields).json
    requester.transition_request(paused_request, "resume")

    response = responder.transition_request(pending_request, "pause", **pause_fields)

    assert (response.json["status"], response.json["version"]) == ("pending", 3)


def test_repeated_transition_succeeds_after_the_couple_was_dissolved(
    requester, responder, pending_request
):
    responder.transition_request(pending_request, "approve", event_id=KEY)
    requester.leave_couple()

    response = responder.transition_request(pending_request, "approve", event_id=KEY)

    assert response.status_code == 200


def test_event_id_of_the_partner_is_refused(requester, responder, pending_request):
    requester.add_comment(pending_request, event_id=KEY)

    response = responder.transition_request(pending_request, "approve", event_id=KEY)

    assert get_error(response) == (409, "duplicate_id")


def test_repeated_comment_is_added_once(responder, pending_request):
    responder.add_comment(pending_request, event_id=KEY)

    response = responder.add_comment(pending_request, event_id=KEY)

    assert response.status_code == 200
    assert pluck(response.json["events"], "type") == ["created", "commented"]


def test_repeated_comment_succeeds_after_the_request_closed(requester, responder, pending_request):
    responder.add_comment(pending_request, event_id=KEY)
    requester.transition_request(pending_request, "withdraw")

    response = responder.add_comment(pending_request, event_id=KEY)

    assert response.status_code == 200
