import csv
from io import StringIO

import pytest

from tests.support.api_client import get_error, pluck
from tests.support.paired_couple import PairedCouple
from twoyes.extensions import db


def get_export(user, couple, **query):
    return user.get(f"/couples/{couple.id}/export", **query)


def export_rows(user, couple, **query):
    text = get_export(user, couple, **query).data.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def test_file_has_one_row_per_closed_request_and_no_sums(clock, couple, requester):
    couple.create_request(
        "approved_with_conditions", reason="My back hurts", link="https://shop.example/chair"
    )

    assert export_rows(requester, couple) == [
        {
            "Asked (UTC)": "2040-03-01 12:00",
            "Closed (UTC)": "2040-03-01 12:00",
            "Asked by": "Alex",
            "Title": "Armchair",
            "Category": "Home",
            "Amount": "200.00",
            "Compromise amount": "",
            "Currency": "USD",
            "Outcome": "Yes, with conditions",
            "Answer note": "After payday",
            "Bought": "No",
            "Reason": "My back hurts",
            "Link": "https://shop.example/chair",
        }
    ]


def test_response_is_a_csv_attachment(couple, requester):
    with get_export(requester, couple) as response:
        assert response.content_type == "text/csv; charset=utf-8"
        assert response.headers["Content-Disposition"] == "attachment; filename=twoyes-history.csv"


def test_file_starts_with_a_byte_order_mark(couple, requester):
    assert get_export(requester, couple).data.startswith(b"\xef\xbb\xbf")


def test_open_request_is_not_exported(couple, requester, pending_request):
    assert export_rows(requester, couple) == []


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [
        ("auto_approved", "Auto-approved"),
        ("approved", "Approved"),
        ("compromise_accepted", "Compromise accepted"),
        ("declined", "Declined"),
        ("withdrawn", "Withdrawn"),
    ],
)
def test_outcome_is_written_in_words(couple, requester, status, expected_outcome):
    couple.create_request(status)

    assert pluck(export_rows(requester, couple), "Outcome") == [expected_outcome]


@pytest.mark.parametrize(
    ("action", "expected_terms"),
    [("accept_compromise", ("120.00", "Used")), ("withdraw", ("", ""))],
)
def test_compromise_terms_appear_only_if_accepted(
    couple, requester, responder, pending_request, action, expected_terms
):
    request = responder.transition_request(
        pending_request, "propose_compromise", note="Used", compromise_amount_minor=12000
    ).json
    requester.transition_request(request, action)

    [row] = export_rows(requester, couple)

    assert (row["Compromise amount"], row["Answer note"]) == expected_terms


@pytest.mark.parametrize(
    ("title", "expected_cell"),
    [("=1+1", "'=1+1"), ("+1+1", "'+1+1"), ("-1+1", "'-1+1"), ("@SUM(1,1)", "'@SUM(1,1)")],
)
def test_formula_in_a_title_stays_text(couple, requester, title, expected_cell):
    couple.create_request("approved", title=title)

    assert pluck(export_rows(requester, couple), "Title") == [expected_cell]


def test_formula_in_a_display_name_stays_text(couple, requester):
    requester.patch("/me", display_name="=1+1")
    couple.create_request("approved")

    assert pluck(export_rows(requester, couple), "Asked by") == ["'=1+1"]


@pytest.mark.parametrize("reason", ['27" screen, black; matte', "First\nSecond", "Écran 🎁"])
def test_special_characters_are_preserved(couple, requester, reason):
    couple.create_request("approved", reason=reason)

    assert pluck(export_rows(requester, couple), "Reason") == [reason]


@pytest.mark.parametrize(
    ("currency", "expected_amount"), [("JPY", "500"), ("USD", "5.00"), ("KWD", "0.500")]
)
def test_amount_uses_the_currency_exponent(sign_in, currency, expected_amount):
    couple = PairedCouple(sign_in("a@example.com"), sign_in("b@example.com"), currency=currency)
    couple.create_request("approved", amount_minor=500)

    assert pluck(export_rows(couple.requester, couple), "Amount") == [expected_amount]


@pytest.mark.parametrize(
    ("time_zone", "column_name", "expected_time"),
    [
        ("America/Los_Angeles", "Closed (America/Los_Angeles)", "2040-03-01 04:00"),
        ("Unknown/Zone", "Closed (UTC)", "2040-03-01 12:00"),
    ],
)
def test_times_are_in_the_zone_that_the_header_names(
    clock, couple, requester, time_zone, column_name, expected_time
):
    couple.create_request("approved")

    rows = export_rows(requester, couple, time_zone=time_zone)

    assert pluck(rows, column_name) == [expected_time]


def test_newest_request_comes_first(couple, requester):
    couple.create_request("approved", title="Older")
    couple.create_request("approved", title="Newer")

    assert pluck(export_rows(requester, couple), "Title") == ["Newer", "Older"]


def test_history_longer_than_a_batch_is_exported_whole(couple, requester, monkeypatch):
    monkeypatch.setattr("twoyes.exports.service.BATCH_SIZE", 2)
    couple.create_request("approved", title="Lamp")
    couple.create_request("approved", title="Rug")
    couple.create_request("approved", title="Desk")

    assert pluck(export_rows(requester, couple), "Title") == ["Desk", "Rug", "Lamp"]


def test_unfinished_download_holds_no_database_connection(app, couple, requester):
    couple.create_request("approved")

    with get_export(requester, couple), app.app_context():
        assert db.engine.pool.checkedout() == 0


def test_past_couple_is_exported_with_a_former_partner(couple, requester, responder):
    couple.create_request("approved")
    requester.delete("/me")

    assert pluck(export_rows(responder, couple), "Asked by") == ["Former partner"]


def test_member_of_another_couple_gets_not_found(couple, other_couple):
    assert get_error(get_export(other_couple.requester, couple)) == (404, "not_found")
