import os
from unittest.mock import patch
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from dev.environment import LOOPBACK_HOST
from dev.resources import find_free_port
from twoyes.photos.storage import FileStorageError, create_file_storage


@pytest.fixture(scope="module", autouse=True)
def aws_environment():
    """Dummy credentials only: boto3 must use no real profile and no instance metadata."""
    environment = {name: value for name, value in os.environ.items() if not name.startswith("AWS_")}
    environment |= {
        "AWS_ACCESS_KEY_ID": "dummy",
        "AWS_SECRET_ACCESS_KEY": "dummy",
        "AWS_DEFAULT_REGION": "us-east-1",
        "AWS_EC2_METADATA_DISABLED": "true",
        "AWS_CONFIG_FILE": os.devnull,
        "AWS_SHARED_CREDENTIALS_FILE": os.devnull,
        "no_proxy": LOOPBACK_HOST,
    }
    with patch.dict(os.environ, environment, clear=True):
        yield


@pytest.fixture(scope="module")
def s3_endpoint_url(aws_environment):
    port = find_free_port()
    server = ThreadedMotoServer(LOOPBACK_HOST, port, verbose=False)
    server.start()
    yield f"http://{LOOPBACK_HOST}:{port}"
    server.stop()


@pytest.fixture
def bucket(s3_endpoint_url):
    s3 = boto3.Session().resource("s3", endpoint_url=s3_endpoint_url)
    return s3.create_bucket(Bucket=f"photos-{uuid4()}")


@pytest.fixture
def build_storage(settings, s3_endpoint_url):
    def build(file_storage_url, s3_endpoint_url=s3_endpoint_url):
        overrides = {"file_storage_url": file_storage_url, "s3_endpoint_url": s3_endpoint_url}
        return create_file_storage(settings.model_copy(update=overrides))

    return build


@pytest.fixture(params=["file", "s3"])
def storage(request, build_storage, tmp_path, bucket):
    urls_by_scheme = {"file": tmp_path.as_uri(), "s3": f"s3://{bucket.name}"}
    return build_storage(urls_by_scheme[request.param])


def test_saved_file_is_loaded(storage):
    storage.save("photos/a.jpg", b"\xff\x00")

    assert storage.load("photos/a.jpg") == b"\xff\x00"


def test_deleted_file_cannot_be_loaded(storage):
    storage.save("photos/a.jpg", b"a")

    storage.delete("photos/a.jpg")

    with pytest.raises(FileStorageError):
        storage.load("photos/a.jpg")


def test_deleting_a_missing_file_changes_nothing(storage):
    storage.save("photos/a.jpg", b"a")

    storage.delete("photos/missing.jpg")

    assert storage.load("photos/a.jpg") == b"a"


@pytest.mark.parametrize(
    ("path", "expected_key"),
    [("", "a.jpg"), ("/", "a.jpg"), ("/twoyes", "twoyes/a.jpg"), ("/twoyes/", "twoyes/a.jpg")],
)
def test_path_of_an_s3_url_is_the_key_prefix(build_storage, bucket, path, expected_key):
    build_storage(f"s3://{bucket.name}{path}").save("a.jpg", b"a")

    assert [stored_object.key for stored_object in bucket.objects.all()] == [expected_key]


def test_path_of_a_file_url_is_percent_decoded(build_storage, tmp_path):
    build_storage(f"{tmp_path.as_uri()}/our%20photos").save("a.jpg", b"a")

    assert (tmp_path / "our photos" / "a.jpg").read_bytes() == b"a"


def test_unreachable_s3_raises_a_storage_error(build_storage):
    storage = build_storage("s3://photos", f"http://{LOOPBACK_HOST}:{find_free_port()}")

    with pytest.raises(FileStorageError):
        storage.save("a.jpg", b"a")
