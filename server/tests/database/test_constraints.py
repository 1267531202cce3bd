"""The database refuses rows that break an invariant, whichever code writes them."""

import pytest
from sqlalchemy import func, insert, update
from sqlalchemy.exc import IntegrityError

from twoyes.couples.models import Category, Couple
from twoyes.purchase_requests.models import PurchaseRequest, RequestEvent
from twoyes.rules.models import RuleChange
from twoyes.users.models import Membership, User

PAUSED = {"status": "paused", "pause_until": func.now(), "paused_from_status": "pending"}
CLOSED = {"closed_at": func.now()}


@pytest.mark.usefixtures("pending_request")
@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (User, {"email": func.upper(User.email)}, "email_lowercase"),
        (User, {"deleted_at": func.now(), "display_name": None}, "email_until_deleted"),
        (User, {"deleted_at": func.now(), "email": None}, "name_until_deleted"),
        (User, {"email": "shared@example.com"}, "uq_users_email"),
        (Couple, {"currency": "usd"}, "currency_code"),
        (Couple, {"approval_limit_minor": -1}, "approval_limit_range"),
        (Couple, {"status": "dissolved"}, "dissolved_at_if_dissolved"),
        (Category, {"folded_name": "home"}, "uq_categories_couple_id_folded_name"),
        (PurchaseRequest, {"title": ""}, "title_length"),
        (PurchaseRequest, {"amount_minor": 0}, "requests_amount_range"),
        (PurchaseRequest, {"amount_minor": 100_000_000}, "requests_amount_range"),
        (PurchaseRequest, {"compromise_amount_minor": 20000}, "compromise_amount_range"),
        (PurchaseRequest, {"status": "approved"}, "closed_at_if_closed"),
        (PurchaseRequest, CLOSED, "closed_at_if_closed"),
        (PurchaseRequest, {"ask_reason": None}, "ask_reason_if_asked"),
        (PurchaseRequest, PAUSED | {"pause_until": None}, "pause_until_if_paused"),
        (PurchaseRequest, PAUSED | {"paused_from_status": None}, "paused_from_if_paused"),
        (PurchaseRequest, PAUSED | {"paused_from_status": "approved"}, "paused_from_open"),
        (PurchaseRequest, {"conditions": "After payday"}, "conditions_if_conditional"),
        (PurchaseRequest, {"status": "compromise_proposed"}, "note_if_compromise"),
        (PurchaseRequest, {"bought": True}, "bought_only_if_approved"),
        (PurchaseRequest, CLOSED | {"status": "declined", "bought": True}, "bought_only_if"),
        (RequestEvent, {"type": "answered"}, "answer_if_answered"),
        (RequestEvent, {"note": "a" * 301}, "note_length"),
    ],
)
def test_invalid_values_violate_their_constraint(database, model, values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        database.execute(update(model).values(values))


@pytest.mark.parametrize(
    ("position", "constraint_name"),
    [(1, "uq_memberships_couple_id_position"), (2, "at_most_two_members")],
)
def test_couple_cannot_have_a_third_member(database, couple, user, position, constraint_name):
    statement = insert(Membership).values(couple_id=couple.id, user_id=user.id, position=position)

    with pytest.raises(IntegrityError, match=constraint_name):
        database.execute(statement)


def test_user_cannot_have_two_current_couples(database, requester, user):
    couple_id = user.create_couple().json["id"]
    statement = insert(Membership).values(couple_id=couple_id, user_id=requester.id, position=1)

    with pytest.raises(IntegrityError, match="uq_memberships_current"):
        database.execute(statement)


@pytest.mark.usefixtures("pending_request")
def test_requester_must_be_a_member_of_the_couple(database, other_couple):
    statement = update(PurchaseRequest).values(requester_id=other_couple.requester.id)

    with pytest.raises(IntegrityError, match="fk_purchase_requests_requester_id_couple_id"):
        database.execute(statement)


@pytest.mark.usefixtures("pending_request")
def test_category_must_belong_to_the_couple(database, other_couple):
    category_id = other_couple.requester.get_category("Home")["id"]

    with pytest.raises(IntegrityError, match="fk_purchase_requests_couple_id_category_id"):
        database.execute(update(PurchaseRequest).values(category_id=category_id))


def test_one_rule_change_is_pending_per_kind_and_target(database, requester):
    requester.propose_rule_change("limit", approval_limit_minor=100)
    requester.propose_rule_change("limit", approval_limit_minor=200)

    with pytest.raises(IntegrityError, match="uq_rule_changes_pending_target"):
        database.execute(update(RuleChange).values(status="pending", decided_at=None))


def test_decided_rule_change_has_a_decision_time(database, requester):
    requester.propose_rule_change("limit", approval_limit_minor=100)

    with pytest.raises(IntegrityError, match="decided_at_if_decided"):
        database.execute(update(RuleChange).values(status="confirmed"))
