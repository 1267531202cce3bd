import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from dev.resources import create_temporary_database
from twoyes.extensions import db

# Alembic's comparison ignores check constraints, index predicates and enum values.
SELECT_DEFINITIONS = text("""
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND conname NOT LIKE 'alembic%'
    UNION SELECT indexdef FROM pg_indexes
    WHERE schemaname = 'public' AND tablename <> 'alembic_version'
    UNION SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum
""")


@pytest.fixture
def empty_database_context(build_app, settings):
    """An application context in which `db` refers to a new, empty database."""
    with (
        create_temporary_database(settings.database_url) as database_url,
        build_app(database_url=database_url).app_context(),
    ):
        yield


def test_migrated_tables_match_the_models(database):
    differences = compare_metadata(MigrationContext.configure(database), db.metadata)

    assert differences == []


@pytest.mark.usefixtures("empty_database_context")
def test_migrated_constraints_indexes_and_enums_match_the_models(database):
    db.metadata.create_all(db.session.connection())

    assert set(database.scalars(SELECT_DEFINITIONS)) == set(db.session.scalars(SELECT_DEFINITIONS))


@pytest.mark.usefixtures("empty_database_context")
def test_downgrade_removes_every_table_and_enum():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    inspector = inspect(db.engine)
    assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])
