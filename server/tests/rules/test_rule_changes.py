from datetime import timedelta
from unittest.mock import ANY

import pytest

from tests.support.api_client import get_error, pluck


@pytest.fixture
def limit_change(couple, requester):
    """The requester's pending proposal to raise the limit from 50.00 to 80.00."""
    couple.set_approval_limit(5000)
    return requester.propose_rule_change("limit", approval_limit_minor=8000).json


def test_proposal_stores_the_old_and_the_new_value(clock, couple, responder, limit_change):
    assert responder.get_rule_change(limit_change) == {
        "id": ANY,
        "coupleId": couple.id,
        "proposerId": couple.requester.id,
        "kind": "limit",
        "payload": {"approvalLimitMinor": 8000},
        "status": "pending",
        "targetId": None,
        "label": None,
        "oldValue": 5000,
        "newValue": 8000,
        "createdAt": "2040-03-01T12:00:00Z",
        "decidedAt": None,
    }


def test_proposal_does_not_change_the_limit(responder, limit_change):
    assert responder.get_rules()["approvalLimitMinor"] == 5000


def test_rules_list_the_pending_change(responder, limit_change):
    assert responder.get_rules()["pendingChanges"] == [limit_change]


def test_proposal_notifies_the_partner(responder, limit_change):
    notification = responder.list_notifications()[0]

    assert notification["type"] == "rule_change_proposed"
    assert notification["ruleChangeId"] == limit_change["id"]


@pytest.mark.parametrize(
    ("role", "decision", "expected_status"),
    [
        ("responder", "confirm", "confirmed"),
        ("responder", "decline", "declined"),
        ("requester", "withdraw", "withdrawn"),
    ],
)
def test_decision_changes_only_the_status_and_its_time(
    clock, couple, limit_change, role, decision, expected_status
):
    clock.shift(timedelta(hours=1))

    response = couple.get_member(role).decide_rule_change(limit_change, decision)

    changed_fields = {"status": expected_status, "decidedAt": "2040-03-01T13:00:00Z"}
    assert response.json == limit_change | changed_fields


@pytest.mark.parametrize(
    ("role", "decision", "expected_limit"),
    [
        ("responder", "confirm", 8000),
        ("responder", "decline", 5000),
        ("requester", "withdraw", 5000),
    ],
)
def test_only_confirmation_applies_the_change(couple, limit_change, role, decision, expected_limit):
    couple.get_member(role).decide_rule_change(limit_change, decision)

    assert couple.requester.get_rules()["approvalLimitMinor"] == expected_limit


@pytest.mark.parametrize(
    ("decision", "expected_type"),
    [("confirm", "rule_change_confirmed"), ("decline", "rule_change_declined")],
)
def test_decision_notifies_the_proposer(
    requester, responder, limit_change, decision, expected_type
):
    responder.decide_rule_change(limit_change, decision)

    notification = requester.list_notifications()[0]
    assert notification["type"] == expected_type
    assert notification["ruleChangeId"] == limit_change["id"]


@pytest.mark.parametrize("decision", ["confirm", "decline"])
def test_proposer_cannot_decide(requester, limit_change, decision):
    response = requester.decide_rule_change(limit_change, decision)

    assert get_error(response) == (403, "own_rule_change")


def test_partner_cannot_withdraw(responder, limit_change):
    response = responder.decide_rule_change(limit_change, "withdraw")

    assert get_error(response) == (403, "not_proposer")


def test_partner_who_joined_may_propose_too(requester, responder):
    rule_change = responder.propose_rule_change("limit", approval_limit_minor=100).json

    response = requester.decide_rule_change(rule_change, "confirm")

    assert response.json["status"] == "confirmed"


@pytest.mark.parametrize(
    ("role", "decision"),
    [("responder", "confirm"), ("responder", "decline"), ("requester", "withdraw")],
)
class TestDecisionIsFinal:
    def test_decided_change_cannot_be_confirmed(self, couple, limit_change, role, decision):
        couple.get_member(role).decide_rule_change(limit_change, decision)

        response = couple.responder.decide_rule_change(limit_change, "confirm")

        assert get_error(response) == (409, "rule_change_not_pending")

    def test_confirmed_change_cannot_be_decided(self, couple, limit_change, role, decision):
        couple.responder.decide_rule_change(limit_change, "confirm")

        response = couple.get_member(role).decide_rule_change(limit_change, decision)

        assert get_error(response) == (409, "rule_change_not_pending")


@pytest.mark.parametrize("role", ["requester", "responder"])
def test_newer_proposal_supersedes_the_older_one(couple, requester, limit_change, role):
    couple.get_member(role).propose_rule_change("limit", approval_limit_minor=6000)

    assert requester.get_rule_change(limit_change)["status"] == "superseded"


def test_superseded_change_cannot_be_confirmed(requester, responder, limit_change):
    requester.propose_rule_change("limit", approval_limit_minor=6000)

    response = responder.decide_rule_change(limit_change, "confirm")

    assert get_error(response) == (409, "rule_change_not_pending")


def test_proposal_of_another_kind_supersedes_nothing(requester, limit_change):
    requester.propose_rule_change("category_add", name="Pets")

    assert pluck(requester.get_rules()["pendingChanges"], "kind") == ["category_add", "limit"]


def test_current_limit_cannot_be_proposed(requester):
    response = requester.propose_rule_change("limit", approval_limit_minor=0)

    assert get_error(response) == (409, "unchanged_value")


def test_refused_proposal_keeps_the_pending_one(requester, limit_change):
    requester.propose_rule_change("limit", approval_limit_minor=5000)

    assert requester.get_rule_change(limit_change)["status"] == "pending"


@pytest.mark.parametrize(
    ("kind", "payload", "expected_fields"),
    [
        ("limit", {}, ["approvalLimitMinor"]),
        ("limit", {"approvalLimitMinor": -1}, ["approvalLimitMinor"]),
        ("limit", {"approvalLimitMinor": 100_000_000}, ["approvalLimitMinor"]),
        ("limit", {"approvalLimitMinor": True}, ["approvalLimitMinor"]),
        ("limit", 5000, ["payload"]),
        ("always_ask", {"categoryId": "home", "alwaysAsk": 1}, ["categoryId", "alwaysAsk"]),
        ("agreement_add", {"text": " "}, ["text"]),
        ("agreement_add", {"text": "a" * 301}, ["text"]),
        ("agreement_add", {"text": "a\0"}, ["text"]),
        ("agreement_remove", {}, ["agreementId"]),
        ("category_add", {"name": " "}, ["name"]),
        ("category_add", {"name": "a" * 31}, ["name"]),
        ("category_archive", {"name": "Home"}, ["categoryId"]),
        ("currency", {}, ["body"]),
        (["limit"], {}, ["body"]),
    ],
)
def test_invalid_proposal_is_refused_by_its_field_names(requester, kind, payload, expected_fields):
    response = requester.post("/rule-changes", kind=kind, payload=payload)

    assert (response.status_code, list(response.json["fields"])) == (422, expected_fields)
