import pytest

from tests.support.api_client import get_error


def test_validation_error_names_each_invalid_field(user):
    response = user.post("/couples", display_name="")

    assert response.status_code == 422
    assert response.json == {
        "code": "validation_failed",
        "message": "invalid fields: displayName, currency",
        "fields": {
            "displayName": "String should have at least 1 character",
            "currency": "Field required",
        },
    }


def test_unknown_route_gives_a_json_error(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "Not Found"}


def test_malformed_id_in_the_path_is_not_found(user):
    response = user.get("/requests/42")

    assert get_error(response) == (404, "not_found")


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.delete("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"GET", "HEAD", "OPTIONS"}


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/auth/code", "email"),
        ("/couples", "currency"),
        ("/requests", "amountMinor"),
        ("/requests", "categoryId"),
        ("/requests", "link"),
        ("/rule-changes", "kind"),
    ],
)
def test_validation_error_does_not_echo_the_input(user, path, field):
    response = user.post(path, **{field: "https://§§§<"})

    assert response.status_code == 422
    assert "§" not in response.text


def test_unexpected_exception_gives_a_json_error_without_details(user, monkeypatch):
    monkeypatch.delattr("twoyes.account.profile.get_profile")

    response = user.get("/me")

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "Internal Server Error"}


def test_responses_are_not_cacheable(user):
    response = user.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
