import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError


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
