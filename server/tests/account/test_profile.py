import pytest

from tests.support.api_client import pluck


def test_unpaired_user_has_no_couples(clock, user):
    assert user.get_me() == {
        "user": {
            "id": user.id,
            "email": "robin@example.com",
            "displayName": None,
            "coupleId": None,
            "notificationsEnabled": True,
            "createdAt": "2040-03-01T12:00:00Z",
        },
        "couple": None,
        "pastCouples": [],
        "notificationDeliveryFailed": False,
    }


def test_update_returns_the_new_profile(requester):
    response = requester.patch("/me", display_name=" Lex ")

    assert response.json["user"]["displayName"] == "Lex"
    assert response.json == requester.get_me()


def test_partner_sees_the_new_display_name(requester, responder):
    requester.patch("/me", display_name="Lex")

    assert pluck(responder.get_me()["couple"]["members"], "displayName") == ["Lex", "Sam"]


def test_unpaired_user_can_set_a_display_name(user):
    response = user.patch("/me", display_name="Robin")

    assert response.json["user"]["displayName"] == "Robin"


def test_notifications_can_be_turned_off(requester):
    requester.patch("/me", notifications_enabled=False)

    assert requester.get_me()["user"]["notificationsEnabled"] is False


@pytest.mark.parametrize("fields", [{}, {"display_name": None, "notifications_enabled": None}])
def test_absent_or_null_field_keeps_its_value(requester, fields):
    original_profile = requester.get_me()

    response = requester.patch("/me", **fields)

    assert response.json == original_profile


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", " "), ("displayName", "a\0"), ("notificationsEnabled", "no")],
)
def test_invalid_value_is_refused_by_its_field_name(user, field, value):
    response = user.patch("/me", **{field: value})

    assert list(response.json["fields"]) == [field]
