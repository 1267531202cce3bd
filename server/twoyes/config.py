"""The server's settings. Each field is read from the environment variable of the same name."""

from pydantic import Field, NonNegativeInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: str = Field(min_length=32, repr=False)
    trusted_proxy_count: NonNegativeInt = 0

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    # Prefixes the Celery keys and the Socket.IO channel, so that deployments can share a Redis.
    redis_namespace: str = "twoyes"

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str

    file_storage_url: str = Field(pattern=r"^(s3://[^/]|file:///)")
    s3_endpoint_url: str | None = None
