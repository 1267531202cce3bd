from unittest.mock import Mock

import pytest
from sqlalchemy import event, select, text
from sqlalchemy.exc import ProgrammingError

from tests.support.api_client import get_error
from twoyes.couples.models import Couple
from twoyes.extensions import db


def test_database_error_omits_the_parameters(database):
    with pytest.raises(ProgrammingError) as error:
        database.execute(text("SELECT :title FROM missing_table"), {"title": "Engagement ring"})

    assert "Engagement ring" not in str(error.value)


def test_timestamps_are_in_utc_whatever_the_time_zone_of_the_database(
    clock, build_app, sign_in, database
):
    database_name = database.scalar(text("SELECT current_database()"))
    database.execute(text(f"ALTER DATABASE {database_name} SET timezone = 'Asia/Tokyo'"))
    user = sign_in("robin@example.com", build_app())

    profile = user.get_me()

    assert profile["user"]["createdAt"] == "2040-03-01T12:00:00Z"


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [("lock_timeout", "10s"), ("idle_in_transaction_session_timeout", "1min")],
)
def test_connection_has_a_timeout(database, name, expected_value):
    assert database.scalar(text(f"SHOW {name}")) == expected_value


def test_lock_timeout_gives_503(couple, sign_in, build_app, database, monkeypatch):
    monkeypatch.setattr("twoyes.app.POSTGRESQL_SETTINGS", ["lock_timeout=1ms"])
    requester = sign_in(couple.requester.email, build_app())

    with database.engine.begin() as connection:
        connection.execute(select(Couple).with_for_update())
        response = requester.create_request()

    assert get_error(response) == (503, "service_unavailable")


def test_read_commits_so_that_prepared_statements_survive(build_app, sign_in):
    app = build_app()
    user = sign_in("robin@example.com", app)
    record_commit = Mock()
    with app.app_context():
        event.listen(db.engine, "commit", record_commit)

    user.get_me()

    assert record_commit.call_count == 1
