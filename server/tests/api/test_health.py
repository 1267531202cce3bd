from contextlib import contextmanager

import pytest
from psycopg import sql
from sqlalchemy import make_url

from dev.resources import connect_to_maintenance_database
from tests.support.api_client import get_error


@contextmanager
def simulate_database_outage(database_url):
    """Close the connections to this process's temporary database, and refuse new ones."""
    name = make_url(database_url).database
    set_allow_connections = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(set_allow_connections.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = %s AND backend_type = 'client backend'",
                [name],
            )
            yield
        finally:
            connection.execute(set_allow_connections.format(sql.Identifier(name), True))


def test_health_is_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_gives_503(user, settings, path):
    with simulate_database_outage(settings.database_url):
        response = user.get(path)

    assert get_error(response) == (503, "service_unavailable")


def test_server_recovers_from_an_outage_without_a_restart(client, settings):
    with simulate_database_outage(settings.database_url):
        client.get("/health")

    response = client.get("/health")

    assert response.status_code == 200


def test_outage_between_two_requests_fails_neither(client, settings):
    with simulate_database_outage(settings.database_url):
        pass

    response = client.get("/health")

    assert response.status_code == 200
