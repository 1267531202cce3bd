"""File storage: one interface, for an S3-compatible store and for a local directory."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol
from urllib.parse import unquote, urlsplit

from botocore.exceptions import BotoCoreError, ClientError
from flask import Flask, current_app

from twoyes.config import Settings
from twoyes.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


class FileStorageError(ServiceUnavailableError):
    """The store is unreachable, refused the operation, or lacks the file to load."""


class FileStorage(Protocol):
    """Every method raises FileStorageError on failure."""

    def save(self, key: str, content: bytes) -> None: ...

    def load(self, key: str) -> bytes: ...

    def delete(self, key: str) -> None:
        """Delete the file at `key`. A missing file is not an error."""


class LocalFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        with _translate_errors(key):
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(content)

    def load(self, key: str) -> bytes:
        with _translate_errors(key):
            return (self._root_directory / key).read_bytes()

    def delete(self, key: str) -> None:
        with _translate_errors(key):
            (self._root_directory / key).unlink(missing_ok=True)


class S3FileStorage:
    """Takes its credentials and region from boto3's standard configuration."""

    def __init__(self, bucket: str, key_prefix: str, endpoint_url: str | None) -> None:
        # Imported here, because they add 8 MB to each process that does not need them.
        import boto3
        from botocore.config import Config

        config = Config(
            connect_timeout=2,
            read_timeout=5,
            retries={"mode": "standard", "total_max_attempts": 2},
            # Several S3-compatible stores refuse the checksum trailers that boto3 sends by default.
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
        )
        self._bucket = bucket
        self._key_prefix = key_prefix
        self._client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=config)

    def save(self, key: str, content: bytes) -> None:
        with _translate_errors(key):
            self._client.put_object(Bucket=self._bucket, Key=self._key_prefix + key, Body=content)

    def load(self, key: str) -> bytes:
        with _translate_errors(key):
            response = self._client.get_object(Bucket=self._bucket, Key=self._key_prefix + key)
            return response["Body"].read()

    def delete(self, key: str) -> None:
        with _translate_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=self._key_prefix + key)


def create_file_storage(settings: Settings) -> FileStorage:
    """Create the storage that FILE_STORAGE_URL names: `s3://bucket[/prefix]` or `file:///path`."""
    url = urlsplit(settings.file_storage_url)
    path = unquote(url.path)
    if url.scheme == "s3":
        key_prefix = f"{path.rstrip('/')}/".lstrip("/")
        return S3FileStorage(url.netloc, key_prefix, settings.s3_endpoint_url)
    return LocalFileStorage(Path(path))


def init_file_storage(app: Flask, file_storage: FileStorage) -> None:
    app.extensions["file_storage"] = file_storage


def get_file_storage() -> FileStorage:
    file_storage: FileStorage = current_app.extensions["file_storage"]
    return file_storage


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.exception("a file storage operation failed")
        raise FileStorageError(f"the file storage failed for key {key}") from error
