"""Creates and removes databases and Redis namespaces for development and the tests."""

import secrets
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.environment import LOOPBACK_HOST

CONNECT_TIMEOUT_SECONDS = 3


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    """Connect to the `postgres` database on the server of `database_url`."""
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_database_command(
            "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'", database_url
        )


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `server_url`, and drop it afterwards."""
    url = make_url(server_url).set(database=_generate_name())
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        _execute_database_command("DROP DATABASE {} WITH (FORCE)", database_url)


@contextmanager
def create_temporary_namespace(redis_url: str) -> Iterator[str]:
    """Yield an unused value for REDIS_NAMESPACE, and delete its keys afterwards."""
    namespace = _generate_name()
    try:
        yield namespace
    finally:
        with Redis.from_url(redis_url) as redis:
            for key in redis.scan_iter(f"{namespace}:*"):
                redis.delete(key)


def _generate_name() -> str:
    return f"twoyes_temporary_{secrets.token_hex(6)}"


def _execute_database_command(template: str, database_url: str) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL(template).format(database_name))
