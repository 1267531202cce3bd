"""Fixtures for every test. Each pytest process has its own database and Redis namespace."""

from datetime import UTC, datetime

import flask_migrate
import pytest
import time_machine
from sqlalchemy import delete

from dev.environment import LOOPBACK_HOST, LocalServices
from dev.mail_catcher import MailCatcher
from dev.resources import create_temporary_database, create_temporary_namespace
from tests.support.api_client import ApiClient
from tests.support.paired_couple import PairedCouple
from twoyes.app import create_app
from twoyes.auth.sessions import create_token, start_session
from twoyes.config import Settings
from twoyes.extensions import db
from twoyes.notifications.push import SocketPushSender
from twoyes.photos.storage import create_file_storage


@pytest.fixture(scope="session")
def mail_catcher():
    with MailCatcher() as catcher:
        yield catcher


@pytest.fixture(scope="session")
def settings(mail_catcher, tmp_path_factory):
    services = LocalServices()
    with (
        create_temporary_database(services.database_url) as database_url,
        create_temporary_namespace(services.redis_url) as redis_namespace,
    ):
        yield Settings(
            secret_key="a secret key that only the tests use",
            trusted_proxy_count=0,
            database_url=database_url,
            redis_url=services.redis_url,
            redis_namespace=redis_namespace,
            mail_server=LOOPBACK_HOST,
            mail_port=mail_catcher.port,
            mail_use_tls=False,
            mail_username=None,
            mail_password=None,
            mail_default_sender="Twoyes <hello@example.com>",
            file_storage_url=tmp_path_factory.mktemp("files").as_uri(),
            s3_endpoint_url=None,
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, SocketPushSender(), create_file_storage(settings))
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    close_database_connections(app)


@pytest.fixture
def app(migrated_app, mail_catcher):
    """The application, with empty tables and an empty mailbox."""
    mail_catcher.clear()
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()
    return migrated_app


@pytest.fixture
def build_app(app, settings):
    """A function that creates another application on the same database, with other settings."""
    apps = []

    def build(*, push_sender=None, file_storage=None, **overrides):
        app_settings = settings.model_copy(update=overrides)
        file_storage = file_storage or create_file_storage(app_settings)
        apps.append(create_app(app_settings, push_sender or SocketPushSender(), file_storage))
        return apps[-1]

    yield build
    for built_app in apps:
        close_database_connections(built_app)


@pytest.fixture
def database(app):
    """A connection in autocommit mode, for what the API does not show."""
    with app.app_context():
        engine = db.engine
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection


@pytest.fixture
def run_task(app):
    """A function that runs a Celery task in this process."""

    def run(task):
        with app.app_context():
            task.run()

    return run


@pytest.fixture
def clock():
    """Stops time at 2040-03-01T12:00:00Z. `shift` and `move_to` change it."""
    with time_machine.travel(datetime(2040, 3, 1, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """A function that starts a session for an email address and returns its ApiClient."""

    def create_client(email, app=app):
        with app.app_context():
            session = start_session(email)
            token = create_token(session)
        return ApiClient(app, token=token, user_id=str(session.user_id), email=email)

    return create_client


@pytest.fixture
def user(sign_in):
    """A signed-in user without a couple."""
    return sign_in("robin@example.com")


@pytest.fixture
def creator(sign_in):
    """A user whose couple is waiting for a partner."""
    creator = sign_in("jo@example.com")
    creator.create_couple("Jo")
    return creator


@pytest.fixture
def invite_code(creator):
    return creator.get_me()["couple"]["invite"]["code"]


@pytest.fixture
def couple(sign_in):
    """The active couple of Alex, the requester, and Sam, the responder."""
    return PairedCouple(sign_in("alex@example.com"), sign_in("sam@example.com"))


@pytest.fixture
def other_couple(sign_in):
    return PairedCouple(sign_in("kim@example.com"), sign_in("noor@example.com"), ("Kim", "Noor"))


@pytest.fixture
def requester(couple):
    return couple.requester


@pytest.fixture
def responder(couple):
    return couple.responder


@pytest.fixture
def pending_request(couple):
    """The requester's request for an armchair at 200.00."""
    return couple.create_request()


def close_database_connections(app):
    with app.app_context():
        db.engine.dispose()
