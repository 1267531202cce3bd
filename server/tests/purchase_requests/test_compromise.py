import pytest

from tests.support.api_client import pluck


@pytest.fixture
def compromise_request(responder, pending_request):
    """A request for 200.00 with a proposed compromise of 120.00."""
    return responder.transition_request(
        pending_request, "propose_compromise", note="Second hand", compromise_amount_minor=12000
    ).json


def get_terms(request):
    return request["compromiseNote"], request["compromiseAmountMinor"]


def test_proposal_stores_its_terms(compromise_request):
    assert get_terms(compromise_request) == ("Second hand", 12000)


def test_compromise_amount_is_optional(responder, pending_request):
    response = responder.transition_request(pending_request, "propose_compromise", note="In May")

    assert get_terms(response.json) == ("In May", None)


@pytest.mark.parametrize("amount_minor", [1, 19999])
def test_amount_between_zero_and_the_original_is_accepted(responder, pending_request, amount_minor):
    response = responder.transition_request(
        pending_request, "propose_compromise", note="Less", compromise_amount_minor=amount_minor
    )

    assert response.status_code == 200


@pytest.mark.parametrize("amount_minor", [-1, 0, 20000, 20001])
def test_any_other_amount_is_refused(responder, pending_request, amount_minor):
    response = responder.transition_request(
        pending_request, "propose_compromise", note="Less", compromise_amount_minor=amount_minor
    )

    assert (response.status_code, list(response.json["fields"])) == (422, ["compromiseAmountMinor"])


def test_acceptance_keeps_the_original_and_the_agreed_amount(requester, compromise_request):
    request = requester.transition_request(compromise_request, "accept_compromise").json

    assert (request["amountMinor"], request["compromiseAmountMinor"]) == (20000, 12000)


def test_rejection_clears_the_terms_from_the_request(requester, compromise_request):
    response = requester.transition_request(compromise_request, "reject_compromise")

    assert get_terms(response.json) == (None, None)


def test_timeline_shows_the_proposal_and_its_rejection(requester, compromise_request):
    events = requester.transition_request(compromise_request, "reject_compromise").json["events"]

    assert pluck(events, "type") == ["created", "compromise_proposed", "compromise_rejected"]


def test_event_keeps_the_terms_of_a_rejected_compromise(requester, compromise_request):
    event = requester.transition_request(compromise_request, "reject_compromise").json["events"][1]

    assert (event["note"], event["compromiseAmountMinor"]) == ("Second hand", 12000)


def test_compromise_is_restored_after_a_pause(couple, requester, compromise_request):
    paused_request = couple.apply_action(compromise_request, "responder", "pause").json

    request = requester.transition_request(paused_request, "resume").json

    assert request["status"] == "compromise_proposed"
    assert get_terms(request) == ("Second hand", 12000)
