"""Sockets of real gunicorn processes. Unless a test says otherwise, pytest's process writes."""

from contextlib import closing

import pytest
import requests
from sqlalchemy import delete
from websockets.sync.client import connect

from tests.support.photos import upload_photo
from tests.support.server_processes import run_api
from tests.support.socket_client import SocketClient, build_socket_url
from twoyes.auth.models import AuthSession
from twoyes.notifications.tasks import push_pending_notifications

UNAUTHORIZED_EVENT = ("connect_error", {"message": "unauthorized"})


def build_change_event(resource_type, resource_id):
    return "resource_changed", {"type": resource_type, "id": resource_id}


@pytest.fixture(scope="module")
def api_url(migrated_app, settings):
    with run_api(settings) as url:
        yield url


@pytest.fixture(scope="module")
def second_api_url(migrated_app, settings):
    with run_api(settings) as url:
        yield url


@pytest.mark.parametrize("auth", [None, {}, {"token": "malformed"}, {"token": 1}, ["token"]])
def test_socket_without_a_valid_token_is_refused(api_url, auth):
    with closing(SocketClient(api_url, auth)) as socket:
        assert socket.connection_event == UNAUTHORIZED_EVENT


def test_offer_of_compression_is_declined(api_url):
    with connect(build_socket_url(api_url), compression="deflate", proxy=None) as socket:
        assert "Sec-WebSocket-Extensions" not in socket.response.headers


def test_socket_with_a_revoked_token_is_refused(api_url, user, connect_socket):
    user.delete("/auth/session")

    assert connect_socket(api_url, user.token).connection_event == UNAUTHORIZED_EVENT


def test_polling_transport_is_refused(api_url):
    response = requests.get(f"{api_url}/socket.io/?EIO=4&transport=polling")

    assert response.status_code == 400


def test_write_on_one_process_reaches_sockets_on_both(
    api_url, second_api_url, requester, responder, pending_request, connect_socket
):
    requester_socket = connect_socket(api_url, requester.token)
    responder_socket = connect_socket(second_api_url, responder.token)

    requests.post(
        f"{api_url}/requests/{pending_request['id']}/transition",
        json={"action": "withdraw", "version": 1},
        headers={"Authorization": f"Bearer {requester.token}"},
    )

    assert requester_socket.receive_event() == build_change_event("request", pending_request["id"])
    assert responder_socket.receive_event() == build_change_event("request", pending_request["id"])


def test_join_is_announced(api_url, user, sign_in, connect_socket):
    couple = user.create_couple().json
    socket = connect_socket(api_url, user.token)

    sign_in("sam@example.com").join_couple(couple["invite"]["code"])

    assert socket.receive_event() == build_change_event("couple", couple["id"])


def test_rule_change_is_announced(api_url, requester, responder, connect_socket):
    socket = connect_socket(api_url, responder.token)

    rule_change = requester.propose_rule_change("limit", approval_limit_minor=5000).json

    assert socket.receive_event() == build_change_event("rule_change", rule_change["id"])


def test_photo_is_announced(api_url, requester, responder, pending_request, connect_socket):
    socket = connect_socket(api_url, responder.token)

    upload_photo(requester, pending_request)

    assert socket.receive_event() == build_change_event("request", pending_request["id"])


def test_reading_a_notification_is_announced_to_the_reader(
    api_url, responder, pending_request, connect_socket
):
    [notification] = responder.list_notifications()
    socket = connect_socket(api_url, responder.token)

    responder.post("/notifications/read", ids=[notification["id"]])

    assert socket.receive_event() == build_change_event("notification", notification["id"])


def test_socket_gets_no_event_of_another_couple(api_url, couple, other_couple, connect_socket):
    socket = connect_socket(api_url, couple.responder.token)

    other_couple.create_request()
    own_request = couple.create_request()

    assert socket.receive_event() == build_change_event("request", own_request["id"])


def test_push_does_not_reach_another_user_with_the_same_token(
    api_url, couple, other_couple, run_task, connect_socket
):
    couple.responder.put("/me/push-token", token="shared")
    other_couple.responder.put("/me/push-token", token="shared")
    other_couple.create_request()
    socket = connect_socket(api_url, couple.responder.token)

    run_task(push_pending_notifications)
    own_request = couple.create_request()

    assert socket.receive_event() == build_change_event("request", own_request["id"])


def test_sign_out_disconnects_the_session_on_every_process(
    api_url, second_api_url, user, connect_socket
):
    first_socket = connect_socket(api_url, user.token)
    second_socket = connect_socket(second_api_url, user.token)

    user.delete("/auth/session")

    assert first_socket.receive_event() == ("disconnect", None)
    assert second_socket.receive_event() == ("disconnect", None)


def test_sign_out_keeps_the_socket_of_another_device(api_url, couple, sign_in, connect_socket):
    socket = connect_socket(api_url, couple.responder.token)

    sign_in("sam@example.com").delete("/auth/session")
    request = couple.create_request()

    assert socket.receive_event() == build_change_event("request", request["id"])


def test_account_deletion_disconnects_other_devices(api_url, user, sign_in, connect_socket):
    socket = connect_socket(api_url, sign_in(user.email).token)

    user.delete("/me")

    assert socket.receive_event() == ("disconnect", None)


def test_socket_is_disconnected_when_its_revocation_message_was_lost(
    settings, user, database, connect_socket
):
    with run_api(settings, wsgi_app="tests.support.fast_reauthentication_wsgi:app") as api_url:
        socket = connect_socket(api_url, user.token)

        database.execute(delete(AuthSession))

        assert socket.receive_event() == ("disconnect", None)
