"""Checks that exit with one line that names what the development server lacks."""

import socket
import sys

import psycopg
from redis import Redis, RedisError

from dev.resources import CONNECT_TIMEOUT_SECONDS, connect_to_maintenance_database


def require_postgresql(database_url: str) -> None:
    try:
        with connect_to_maintenance_database(database_url) as connection:
            permitted_role = connection.execute(
                "SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)"
            ).fetchone()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it or set DATABASE_URL. ({cause})")
    if permitted_role is None:
        sys.exit("The PostgreSQL role cannot create databases. Grant CREATEDB or set DATABASE_URL.")


def require_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot connect to Redis. Start it or set REDIS_URL. ({error})")


def require_free_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on port {port}: {error.strerror}")
