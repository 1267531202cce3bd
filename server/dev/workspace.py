"""The data of one development server: kept between runs, or removed on exit."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY, LocalServices
from dev.resources import create_database, create_temporary_database, create_temporary_namespace

PERSISTENT_DATA_DIRECTORY = SERVER_DIRECTORY / "var"


@dataclass(frozen=True)
class Workspace:
    database_url: str
    redis_url: str
    redis_namespace: str
    secret_key: str
    data_directory: Path
    trusted_proxy_count: int

    def build_environment(self, mail_port: int) -> dict[str, str]:
        """Return the server's configuration, with mail going to a catcher on `mail_port`."""
        return {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "REDIS_NAMESPACE": self.redis_namespace,
            "SECRET_KEY": self.secret_key,
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(mail_port),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "Twoyes <hello@twoyes.example>",
            "FILE_STORAGE_URL": self.data_directory.as_uri(),
            "TRUSTED_PROXY_COUNT": str(self.trusted_proxy_count),
        }


@contextmanager
def open_persistent_workspace(services: LocalServices) -> Iterator[Workspace]:
    create_database(services.database_url)
    PERSISTENT_DATA_DIRECTORY.mkdir(exist_ok=True)
    secret_key_path = PERSISTENT_DATA_DIRECTORY / "secret-key"
    if not secret_key_path.exists():
        secret_key_path.write_text(secrets.token_hex())
    yield Workspace(
        database_url=services.database_url,
        redis_url=services.redis_url,
        redis_namespace="twoyes_dev",
        secret_key=secret_key_path.read_text(),
        data_directory=PERSISTENT_DATA_DIRECTORY,
        trusted_proxy_count=0,
    )


@contextmanager
def open_temporary_workspace(services: LocalServices) -> Iterator[Workspace]:
    with (
        create_temporary_database(services.database_url) as database_url,
        create_temporary_namespace(services.redis_url) as redis_namespace,
        TemporaryDirectory(prefix="twoyes-") as data_directory,
    ):
        yield Workspace(
            database_url=database_url,
            redis_url=services.redis_url,
            redis_namespace=redis_namespace,
            secret_key=secrets.token_hex(),
            data_directory=Path(data_directory),
            # End-to-end tests vary X-Forwarded-For to stay below the sign-in limit per IP address.
            trusted_proxy_count=1,
        )
