from unittest.mock import ANY

from tests.support.api_client import get_error, pluck


def test_notification_describes_the_request_and_its_actor(couple, responder, pending_request):
    assert responder.list_notifications() == [
        {
            "id": ANY,
            "type": "request_created",
            "coupleId": couple.id,
            "requestId": pending_request["id"],
            "ruleChangeId": None,
            "actorName": "Alex",
            "requestTitle": "Armchair",
            "createdAt": "2040-03-01T12:00:00Z",
        }
    ]


def test_list_keeps_the_newest_notifications(couple, responder, clock, monkeypatch):
    monkeypatch.setattr("twoyes.notifications.service.MAX_LISTED_NOTIFICATIONS", 2)
    couple.create_request(title="First")
    clock.shift(1)
    couple.create_request(title="Second")
    clock.shift(1)
    couple.create_request(title="Third")

    assert pluck(responder.list_notifications(), "requestTitle") == ["Third", "Second"]


def test_notice_appears_when_notifications_are_off(couple, responder):
    responder.patch("/me", notifications_enabled=False)

    couple.create_request()

    assert pluck(responder.list_notifications(), "type") == ["request_created"]


def test_read_notification_leaves_the_list(responder, pending_request):
    responder.post("/notifications/read", ids=pluck(responder.list_notifications(), "id"))

    assert responder.list_notifications() == []


def test_reading_twice_is_not_an_error(responder, pending_request):
    ids = pluck(responder.list_notifications(), "id")
    responder.post("/notifications/read", ids=ids)

    assert responder.post("/notifications/read", ids=ids).status_code == 204


def test_delivered_notification_stays_unread(responder, pending_request):
    responder.post("/notifications/delivered", ids=pluck(responder.list_notifications(), "id"))

    assert pluck(responder.list_notifications(), "type") == ["request_created"]


def test_partner_cannot_read_a_notification(requester, responder, pending_request):
    requester.post("/notifications/read", ids=pluck(responder.list_notifications(), "id"))

    assert pluck(responder.list_notifications(), "type") == ["request_created"]


def test_malformed_id_is_refused(responder):
    response = responder.post("/notifications/read", ids=["1"])

    assert get_error(response) == (422, "validation_failed")


def test_former_partner_does_not_see_a_later_name(requester, responder):
    requester.leave_couple()

    requester.patch("/me", display_name="Alexis")

    assert pluck(responder.list_notifications(), "actorName") == ["Alex"]
