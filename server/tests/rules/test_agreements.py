import pytest

from tests.support.api_client import get_error, pluck


@pytest.fixture
def agreement(couple, requester):
    couple.change_rule("agreement_add", text="Furniture waits a day")
    return requester.get_rules()["agreements"][0]


def test_unconfirmed_agreement_is_not_a_rule(requester):
    requester.propose_rule_change("agreement_add", text="Gifts are a surprise")

    assert requester.get_rules()["agreements"] == []


def test_confirmed_agreements_are_listed_oldest_first(couple, responder, agreement):
    couple.change_rule("agreement_add", text="Gifts are a surprise")

    texts = pluck(responder.get_rules()["agreements"], "text")
    assert texts == ["Furniture waits a day", "Gifts are a surprise"]


def test_agreement_may_have_300_characters(couple, requester):
    couple.change_rule("agreement_add", text="🎁" * 300)

    assert pluck(requester.get_rules()["agreements"], "text") == ["🎁" * 300]


def test_different_agreements_can_be_pending_together(requester):
    requester.propose_rule_change("agreement_add", text="First")

    requester.propose_rule_change("agreement_add", text="Second")

    assert pluck(requester.get_rules()["pendingChanges"], "newValue") == ["Second", "First"]


def test_existing_agreement_cannot_be_proposed_again(requester, agreement):
    response = requester.propose_rule_change("agreement_add", text="furniture waits a day")

    assert get_error(response) == (409, "unchanged_value")


def test_agreement_saved_from_a_closed_request_refers_to_it(couple, requester):
    request = couple.create_request("approved", title="Armchair")

    couple.change_rule("agreement_add", text="After payday", source_request_id=request["id"])

    [agreement] = requester.get_rules()["agreements"]
    assert agreement["sourceRequestId"] == request["id"]
    assert agreement["sourceRequestTitle"] == "Armchair"


def test_open_request_cannot_be_saved_as_a_rule(requester, pending_request):
    response = requester.propose_rule_change(
        "agreement_add", text="After payday", source_request_id=pending_request["id"]
    )

    assert list(response.json["fields"]) == ["sourceRequestId"]


def test_removal_proposal_describes_the_agreement(requester, agreement):
    change = requester.propose_rule_change("agreement_remove", agreement_id=agreement["id"]).json

    assert (change["oldValue"], change["newValue"]) == ("Furniture waits a day", None)
    assert change["targetId"] == agreement["id"]


def test_confirmed_removal_ends_the_agreement(couple, requester, agreement):
    couple.change_rule("agreement_remove", agreement_id=agreement["id"])

    assert requester.get_rules()["agreements"] == []


def test_removed_agreement_cannot_be_removed_again(couple, requester, agreement):
    couple.change_rule("agreement_remove", agreement_id=agreement["id"])

    response = requester.propose_rule_change("agreement_remove", agreement_id=agreement["id"])

    assert get_error(response) == (409, "unchanged_value")
