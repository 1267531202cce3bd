import pytest

from tests.support.api_client import get_error, pluck
from tests.support.database import find_nonempty_tables, find_tables_containing
from tests.support.paired_couple import PairedCouple


@pytest.fixture
def couple_with_data(couple, requester, responder):
    """A couple that has used requests, rules and push tokens."""
    request = couple.create_request("approved")
    couple.create_request("paused")
    couple.change_rule("agreement_add", text="After payday", source_request_id=request["id"])
    requester.propose_rule_change("limit", approval_limit_minor=5000)
    requester.put("/me/push-token", token="push-token-of-the-requester")
    responder.create_request()
    return couple


def test_every_session_is_revoked(user, sign_in):
    other_device = sign_in(user.email)

    user.delete("/me")

    assert get_error(other_device.get("/me")) == (401, "unauthorized")


def test_couple_is_dissolved(requester, responder):
    requester.delete("/me")

    assert pluck(responder.get_me()["pastCouples"], "status") == ["dissolved"]


def test_partner_is_notified_without_the_name(requester, responder):
    requester.delete("/me")

    [notification] = responder.list_notifications()
    assert (notification["type"], notification["actorName"]) == ("couple_dissolved", None)


def test_deleted_user_is_shown_as_former_partner(requester, responder):
    requester.delete("/me")

    assert responder.get_me()["pastCouples"][0]["members"] == [
        {"id": requester.id, "displayName": "Former partner", "deleted": True},
        {"id": responder.id, "displayName": "Sam", "deleted": False},
    ]


def test_requests_stay_in_the_partners_history(couple, requester, responder):
    couple.create_request("approved", title="Armchair")

    requester.delete("/me")

    [request] = responder.list_requests(state="closed", couple_id=couple.id)
    assert (request["title"], request["requesterId"]) == ("Armchair", requester.id)


def test_name_is_stored_in_three_tables_before_deletion(couple_with_data, database):
    assert find_tables_containing(database, "Alex") == ["users", "memberships", "notifications"]


@pytest.mark.parametrize("value", ["alex@example.com", "Alex", "push-token-of-the-requester"])
def test_no_table_holds_personal_data(couple_with_data, requester, client, database, value):
    client.post("/auth/code", json={"email": requester.email})

    requester.delete("/me")

    assert find_tables_containing(database, value) == []


def test_name_is_erased_from_past_couples_too(couple_with_data, requester, user, database):
    requester.leave_couple()
    PairedCouple(requester, user, ("Alex", "Robin"))

    requester.delete("/me")

    assert find_tables_containing(database, "Alex") == []


def test_couples_data_is_deleted_with_the_second_account(
    couple_with_data, requester, responder, database
):
    requester.delete("/me")

    responder.delete("/me")

    assert find_nonempty_tables(database) == ["users"]


def test_couple_that_nobody_joined_is_deleted_with_its_creator(user, database):
    user.create_couple()

    user.delete("/me")

    assert find_nonempty_tables(database) == ["users"]


def test_other_couples_are_unaffected(requester, responder, other_couple):
    request = other_couple.create_request()
    requester.delete("/me")

    responder.delete("/me")

    assert other_couple.requester.get_request(request) == request


def test_signing_in_again_starts_a_new_account(requester, sign_in):
    requester.delete("/me")

    profile = sign_in(requester.email).get_me()

    assert profile["user"]["id"] != requester.id
    assert profile["pastCouples"] == []
