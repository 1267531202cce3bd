from unittest.mock import ANY

import pytest

from tests.support.api_client import get_error, pluck


def test_new_couple_is_pairing_with_its_creator_as_the_only_member(user):
    response = user.create_couple(" Robin ")

    assert (response.status_code, response.json["status"]) == (201, "pairing")
    assert response.json["members"] == [{"id": user.id, "displayName": "Robin", "deleted": False}]


def test_new_couple_becomes_the_current_couple_of_its_creator(user):
    couple = user.create_couple().json

    assert user.get_me()["couple"] == couple


def test_new_couple_has_no_limit_and_no_agreements(creator):
    assert creator.get_rules() == {
        "approvalLimitMinor": 0,
        "categories": ANY,
        "agreements": [],
        "pendingChanges": [],
    }


def test_new_couple_has_no_always_ask_category(creator):
    assert set(pluck(creator.get_rules()["categories"], "alwaysAsk")) == {False}


def test_new_couple_has_the_built_in_categories(creator):
    categories = creator.get_rules()["categories"]

    assert pluck(categories, "name") == [
        "Groceries",
        "Eating out",
        "Home",
        "Electronics",
        "Clothing",
        "Health",
        "Hobbies",
        "Travel",
        "Gifts",
        "Other",
    ]


@pytest.mark.parametrize("state", ["open", "closed"])
def test_new_couple_has_no_requests(requester, state):
    response = requester.get("/requests", state=state)

    assert response.json == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("currency", "expected_exponent"),
    [("USD", 2), ("JPY", 0), ("KWD", 3), ("IDR", 0), ("COP", 0), ("UZS", 0)],
)
def test_currency_decides_the_exponent(user, currency, expected_exponent):
    response = user.create_couple(currency=currency)

    assert response.json["currencyExponent"] == expected_exponent


def test_currency_code_ignores_case(user):
    couple = user.create_couple(currency=" eur").json

    assert (couple["currency"], couple["currencyName"]) == ("EUR", "Euro")


@pytest.mark.parametrize("currency", ["", "EURO", "ABC", "DEM", "XAU", 978])
def test_currency_must_be_legal_tender(user, currency):
    response = user.create_couple(currency=currency)

    assert list(response.json["fields"]) == ["currency"]


def test_currency_list_has_codes_and_names(user):
    response = user.get("/currencies")

    assert {"code": "JPY", "name": "Japanese Yen"} in response.json["items"]


def test_currency_list_is_sorted_by_name(user):
    codes = pluck(user.get("/currencies").json["items"], "code")

    assert codes[:3] == ["AFN", "ALL", "DZD"]


@pytest.mark.parametrize(
    ("display_name", "expected_status"), [("🎁" * 40, 201), ("🎁" * 41, 422), ("  ", 422)]
)
def test_display_name_has_1_to_40_characters(user, display_name, expected_status):
    response = user.create_couple(display_name)

    assert response.status_code == expected_status


def test_user_cannot_create_a_second_couple(creator):
    response = creator.create_couple()

    assert get_error(response) == (409, "already_paired")


def test_couple_with_one_member_cannot_create_requests(creator):
    response = creator.create_request()

    assert get_error(response) == (409, "couple_not_active")


def test_couple_with_one_member_cannot_propose_rule_changes(creator):
    response = creator.propose_rule_change("limit", approval_limit_minor=5000)

    assert get_error(response) == (409, "couple_not_active")


@pytest.mark.parametrize("path", ["/requests", "/rules"])
def test_user_without_a_couple_cannot_read_requests_or_rules(user, path):
    response = user.get(path)

    assert get_error(response) == (409, "couple_not_active")
