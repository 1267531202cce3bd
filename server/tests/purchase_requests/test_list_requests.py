from base64 import urlsafe_b64encode

import pytest

from tests.support.api_client import pluck


def create_requests(couple, status, count):
    """Create `count` requests and return their ids, newest first."""
    return [couple.create_request(status)["id"] for _ in range(count)][::-1]


@pytest.mark.parametrize(
    ("status", "expected_open_count", "expected_closed_count"),
    [
        ("pending", 1, 0),
        ("compromise_proposed", 1, 0),
        ("paused", 1, 0),
        ("auto_approved", 0, 1),
        ("approved", 0, 1),
        ("approved_with_conditions", 0, 1),
        ("declined", 0, 1),
        ("compromise_accepted", 0, 1),
        ("withdrawn", 0, 1),
    ],
)
def test_status_decides_the_list(
    couple, responder, status, expected_open_count, expected_closed_count
):
    couple.create_request(status)

    assert len(responder.list_requests(state="open")) == expected_open_count
    assert len(responder.list_requests(state="closed")) == expected_closed_count


def test_list_item_is_the_detail_without_its_timeline(responder, pending_request):
    detail = responder.get_request(pending_request)
    del detail["events"], detail["canComment"], detail["reminderAvailableAt"]

    assert responder.list_requests() == [detail]


def test_open_requests_are_sorted_by_creation_time(couple, requester):
    older_request = couple.create_request(title="Older")
    couple.create_request(title="Newer")
    requester.add_comment(older_request)

    requests = requester.list_requests(state="open")

    assert pluck(requests, "title") == ["Newer", "Older"]


def test_history_is_sorted_by_closing_time(couple, responder):
    older_request = couple.create_request(title="Closed last")
    couple.create_request("declined", title="Closed first")
    responder.transition_request(older_request, "approve")

    requests = responder.list_requests(state="closed")

    assert pluck(requests, "title") == ["Closed last", "Closed first"]


@pytest.mark.parametrize(("state", "status"), [("open", "pending"), ("closed", "withdrawn")])
def test_cursor_continues_after_a_page_of_30(couple, requester, state, status):
    request_ids = create_requests(couple, status, 31)
    first_page = requester.get("/requests", state=state).json

    second_page = requester.get("/requests", state=state, cursor=first_page["nextCursor"]).json

    assert pluck(first_page["items"], "id") == request_ids[:30]
    assert pluck(second_page["items"], "id") == request_ids[30:]


def test_full_last_page_has_no_cursor(couple, requester):
    create_requests(couple, "pending", 30)

    page = requester.get("/requests").json

    assert (len(page["items"]), page["nextCursor"]) == (30, None)


def test_new_request_does_not_shift_the_next_page(couple, requester):
    request_ids = create_requests(couple, "pending", 31)
    cursor = requester.get("/requests").json["nextCursor"]
    couple.create_request()

    requests = requester.list_requests(cursor=cursor)

    assert pluck(requests, "id") == request_ids[30:]


def test_paging_loses_no_request_when_times_are_equal(clock, couple, requester):
    request_ids = create_requests(couple, "pending", 31)
    first_page = requester.get("/requests").json

    requests = requester.list_requests(cursor=first_page["nextCursor"])

    assert sorted(pluck(first_page["items"] + requests, "id")) == sorted(request_ids)


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("cursor", ""),
        ("cursor", "garbage"),
        ("cursor", "é\0"),
        ("cursor", urlsafe_b64encode(b'{"time": "yesterday", "id": 1}').decode()),
        ("state", "all"),
        ("status", "maybe"),
        ("categoryId", "home"),
        ("closedFrom", "2040-03-01T00:00:00"),
        ("closedBefore", "March"),
        ("search", "a\0b"),
    ],
)
def test_malformed_parameter_is_refused_by_its_name(requester, parameter, value):
    response = requester.get("/requests", **{parameter: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [parameter])
