"""Addresses of the PostgreSQL and Redis servers that development and the tests use."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class LocalServices(BaseSettings):
    """Read from the environment, then from server/.env, then from these defaults."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql:///twoyes_dev"
    redis_url: str = f"redis://{LOOPBACK_HOST}:6379/0"
