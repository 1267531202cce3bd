"""The application factory."""

import os
from contextlib import suppress
from http import HTTPStatus
from pathlib import Path

from flask import Flask, Response, request
from jwt import Key
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from werkzeug.middleware.proxy_fix import ProxyFix

from twoyes import health
from twoyes.account import routes as account_routes
from twoyes.api.endpoints import StrictJSONProvider
from twoyes.api.error_handlers import register_error_handlers
from twoyes.api.request_body import MAX_JSON_BYTES, buffer_json_body
from twoyes.auth import routes as auth_routes
from twoyes.auth.guard import authenticate_request
from twoyes.auth.sessions import authenticate_token
from twoyes.config import Settings
from twoyes.couples import routes as couple_routes
from twoyes.exports import routes as export_routes
from twoyes.extensions import db, jwt
from twoyes.live_updates.server import init_live_updates
from twoyes.mail import init_mail
from twoyes.notifications import routes as notification_routes
from twoyes.notifications.push import PushSender, init_push_sender
from twoyes.photos import routes as photo_routes
from twoyes.photos.storage import FileStorage, init_file_storage
from twoyes.purchase_requests import routes as purchase_request_routes
from twoyes.request_logging import init_request_logging
from twoyes.rules import routes as rule_routes
from twoyes.task_queue import init_task_queue

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"

POSTGRESQL_SETTINGS = (
    "timezone=UTC",
    # If a process hangs or its host fails during a write, it still holds the couple's lock. Without
    # these, the couple's retries would fill the connection pool while they wait for it.
    "lock_timeout=10s",
    "idle_in_transaction_session_timeout=60s",
)

BLUEPRINTS = (
    auth_routes.blueprint,
    account_routes.blueprint,
    couple_routes.blueprint,
    export_routes.blueprint,
    purchase_request_routes.blueprint,
    photo_routes.blueprint,
    rule_routes.blueprint,
    notification_routes.blueprint,
    health.blueprint,
)


def create_app(settings: Settings, push_sender: PushSender, file_storage: FileStorage) -> Flask:
    """Create the application. It connects to PostgreSQL, Redis and SMTP on first use."""
    app = Flask("twoyes", static_folder=None)
    app.json = StrictJSONProvider(app)
    app.config.update(
        # Not Flask's SECRET_KEY, with which it would open a cookie session for every request.
        HASH_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        JWT_SECRET_KEY=Key.load(settings.secret_key, "HS256"),
        # Seconds of clock skew between the server that issues a token and the next one to see it.
        JWT_DECODE_LEEWAY=60,
        # These two claims would only lengthen a token that every request decodes.
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    init_request_logging(app)
    _init_database(app, settings)
    _init_migrations(app)
    jwt.init_app(app)
    init_mail(app, settings)
    init_task_queue(app, settings)
    init_live_updates(app, settings, authenticate_token)
    init_push_sender(app, push_sender)
    init_file_storage(app, file_storage)

    app.before_request(buffer_json_body)
    app.before_request(authenticate_request)
    app.after_request(_add_default_headers)
    app.after_request(_commit_read)
    register_error_handlers(app)
    register_blueprints(app)
    return app


def register_blueprints(app: Flask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)


def _init_database(app: Flask, settings: Settings) -> None:
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Parameters hold users' text, which must not reach an exception message or a log.
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": 10,
        # These timeouts turn an outage into a 503 before the app's own 15-second timeout.
        "pool_timeout": 5,
        "connect_args": {
            "connect_timeout": 3,
            "tcp_user_timeout": 5000,
            "options": " ".join(f"-c {setting}" for setting in POSTGRESQL_SETTINGS),
        },
    }
    db.init_app(app)


def _init_migrations(app: Flask) -> None:
    # gunicorn's workers never migrate, and importing Alembic would add 10 MB to each.
    if os.environ.get("SERVER_SOFTWARE", "").startswith("gunicorn"):
        return
    from flask_migrate import Migrate

    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _commit_read(response: Response) -> Response:
    # After the default rollback, psycopg discards all prepared statements of the connection.
    if request.method == "GET" and response.status_code == HTTPStatus.OK:
        # The response is complete, so it stays valid if the database has just become unavailable.
        with suppress(OperationalError):
            db.session.commit()
    return response


def _add_default_headers(response: Response) -> Response:
    # A phone's HTTP cache would otherwise keep a couple's data after sign-out.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
