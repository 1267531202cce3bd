import pytest

from tests.support.api_client import get_error, pluck
from tests.support.paired_couple import PairedCouple

ROLES = ["requester", "responder"]


@pytest.mark.parametrize("role", ROLES)
def test_both_partners_are_unpaired(couple, role):
    couple.requester.leave_couple()

    profile = couple.get_member(role).get_me()
    assert (profile["couple"], profile["user"]["coupleId"]) == (None, None)


@pytest.mark.parametrize("role", ROLES)
def test_couple_becomes_a_dissolved_past_couple(clock, couple, role):
    couple.requester.leave_couple()

    [past_couple] = couple.get_member(role).get_me()["pastCouples"]
    assert past_couple["status"] == "dissolved"
    assert past_couple["dissolvedAt"] == "2040-03-01T12:00:00Z"


@pytest.mark.parametrize("status", ["pending", "compromise_proposed", "paused"])
def test_open_request_is_withdrawn_by_the_system(couple, requester, responder, status):
    request = couple.create_request(status)

    responder.leave_couple()

    request = requester.get_request(request)
    assert (request["status"], request["events"][-1]["actorId"]) == ("withdrawn", "system")


def test_pending_rule_change_is_withdrawn(requester, responder):
    rule_change = requester.propose_rule_change("limit", approval_limit_minor=5000).json

    responder.leave_couple()

    assert requester.get_rule_change(rule_change)["status"] == "withdrawn"


def test_dissolution_replaces_the_couples_other_notifications(
    requester, responder, pending_request
):
    requester.leave_couple()

    assert pluck(responder.list_notifications(), "type") == ["couple_dissolved"]
    assert requester.list_notifications() == []


def test_failure_rolls_back_the_whole_dissolution(requester, pending_request, monkeypatch):
    def raise_error(*_args, **_kwargs):
        raise RuntimeError

    monkeypatch.setattr("twoyes.account.service.add_notification", raise_error)

    requester.leave_couple()

    assert requester.get_request(pending_request) == pending_request


@pytest.mark.parametrize("role", ROLES)
def test_history_stays_readable(couple, role):
    couple.create_request("approved")

    couple.requester.leave_couple()

    requests = couple.get_member(role).list_requests(state="closed", couple_id=couple.id)
    assert pluck(requests, "status") == ["approved"]


def test_rules_stay_readable(couple, requester):
    couple.set_approval_limit(5000)

    requester.leave_couple()

    assert requester.get("/rules", couple_id=couple.id).json["approvalLimitMinor"] == 5000


def test_names_are_frozen_at_dissolution(requester, responder):
    requester.leave_couple()

    requester.patch("/me", display_name="Lex")

    [past_couple] = responder.get_me()["pastCouples"]
    assert pluck(past_couple["members"], "displayName") == ["Alex", "Sam"]


def test_leaving_after_the_partner_left_succeeds(requester, responder):
    requester.leave_couple()

    response = responder.leave_couple()

    assert response.status_code == 204


def test_couple_that_nobody_joined_leaves_no_history(user):
    user.create_couple()

    user.leave_couple()

    profile = user.get_me()
    assert (profile["couple"], profile["pastCouples"]) == (None, [])


def test_leaving_voids_an_unused_invite(user, sign_in):
    code = user.create_couple().json["invite"]["code"]

    user.leave_couple()

    assert get_error(sign_in("jo@example.com").join_couple(code)) == (400, "invalid_invite")


class TestAfterPairingAgain:
    @pytest.fixture(autouse=True)
    def past_request(self, couple, requester, user):
        """An approved request of the requester's past couple. `user` is the new partner."""
        request = couple.create_request("approved")
        requester.leave_couple()
        PairedCouple(requester, user, ("Lex", "Robin"), currency="EUR")
        return request

    def test_past_history_stays_readable(self, couple, requester, past_request):
        requests = requester.list_requests(state="closed", couple_id=couple.id)

        assert pluck(requests, "id") == [past_request["id"]]

    def test_new_couple_starts_with_an_empty_history(self, requester):
        assert requester.list_requests(state="closed") == []

    def test_past_request_offers_no_action(self, requester, past_request):
        assert requester.get_request(past_request)["availableActions"] == []

    def test_past_request_refuses_actions(self, requester, past_request):
        response = requester.transition_request(past_request, "mark_bought")

        assert get_error(response) == (409, "couple_not_active")

    def test_new_partner_cannot_list_the_past_history(self, couple, user):
        response = user.get("/requests", state="closed", couple_id=couple.id)

        assert get_error(response) == (404, "not_found")

    def test_new_partner_cannot_read_a_past_request(self, user, past_request):
        response = user.get(f"/requests/{past_request['id']}")

        assert get_error(response) == (404, "not_found")

    def test_request_queued_in_the_past_couple_does_not_reach_the_new_one(
        self, requester, past_request
    ):
        response = requester.create_request(category_id=past_request["categoryId"])

        assert get_error(response) == (404, "not_found")

    def test_past_couples_are_listed_newest_first(self, requester):
        requester.leave_couple()

        assert pluck(requester.get_me()["pastCouples"], "currency") == ["EUR", "USD"]
