from datetime import datetime

import pytest

from tests.support.api_client import pluck


def list_titles(user, **query):
    return pluck(user.list_requests(state="closed", **query), "title")


@pytest.mark.parametrize(
    ("statuses", "expected_titles"),
    [
        (["declined"], ["Sofa"]),
        (["approved", "compromise_accepted"], ["Rug", "Lamp"]),
        (["withdrawn"], []),
    ],
)
def test_status_filter_matches_any_given_status(couple, requester, statuses, expected_titles):
    couple.create_request("approved", title="Lamp")
    couple.create_request("declined", title="Sofa")
    couple.create_request("compromise_accepted", title="Rug")

    assert list_titles(requester, status=statuses) == expected_titles


def test_category_filter_matches_one_category(couple, requester):
    couple.create_request("approved", title="Lamp", category="Home")
    request = couple.create_request("approved", title="Train tickets", category="Travel")

    assert list_titles(requester, category_id=request["categoryId"]) == ["Train tickets"]


@pytest.mark.parametrize(
    ("closed_at", "expected_titles"),
    [
        ("2040-04-01T06:59:59Z", []),
        ("2040-04-01T07:00:00Z", ["Armchair"]),
        ("2040-05-01T02:00:00Z", ["Armchair"]),
        ("2040-05-01T07:00:00Z", []),
    ],
)
def test_month_filter_follows_the_offsets_of_los_angeles(clock, couple, closed_at, expected_titles):
    clock.move_to(datetime.fromisoformat(closed_at))
    couple.create_request("approved")

    titles = list_titles(
        couple.requester,
        closed_from="2040-04-01T00:00:00-07:00",
        closed_before="2040-05-01T00:00:00-07:00",
    )

    assert titles == expected_titles


def test_extreme_dates_are_valid_filters(couple, requester):
    couple.create_request("approved")

    titles = list_titles(
        requester,
        closed_from="0001-01-01T00:00:00+23:00",
        closed_before="9999-12-31T23:59:59-23:00",
    )

    assert titles == ["Armchair"]


@pytest.mark.parametrize(
    ("search", "title"),
    [
        ("ecran", "Écran"),
        ("ÉCRAN", "Grand ecran"),
        ("e\N{COMBINING ACUTE ACCENT}cran", "Écran"),
        (" chair ", "Armchair"),
        ("strasse", "Straße"),
        ("lodz", "Łódź"),
        ("ДИВАН", "Новый диван"),
        ("椅子", "新しい椅子"),
        ("🎁", "Surprise 🎁"),
        ("%", "50% off"),
        ("\N{FULLWIDTH PERCENT SIGN}", "50% off"),
        ("_", "usb_c cable"),
        ("lam_", "Glam_set"),
        ("lam%", "Glam% sale"),
        ("al", "Wall clock"),
        ("\\", "black\\white"),
        ("/", "black/white"),
        ("'", "Sam's bike"),
    ],
)
def test_search_finds_only_the_matching_title(couple, requester, search, title):
    couple.create_request("approved", title="Lamp")
    couple.create_request("approved", title=title)

    assert list_titles(requester, search=search) == [title]


def test_search_ignores_the_reason(couple, requester):
    couple.create_request("approved", title="Lamp", reason="For the armchair")

    assert list_titles(requester, search="armchair") == []


def test_blank_search_matches_everything(couple, requester):
    couple.create_request("approved", title="Lamp")

    assert list_titles(requester, search="  ") == ["Lamp"]


def test_filters_combine(couple, requester):
    couple.create_request("approved", title="Desk lamp")
    couple.create_request("declined", title="Floor lamp")
    couple.create_request("approved", title="Rug")

    assert list_titles(requester, status="approved", search="lamp") == ["Desk lamp"]
