from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest

from tests.support.api_client import get_error
from tests.support.photos import get_photo, upload_photo
from twoyes.photos.storage import FileStorageError, LocalFileStorage
from twoyes.photos.tasks import delete_detached_photos

STORAGE_ERROR = FileStorageError("the store is unavailable")


def count_files(directory):
    return len(list(directory.rglob("*.jpg")))


@pytest.fixture(autouse=True)
def storage(app, tmp_path, monkeypatch):
    storage = LocalFileStorage(tmp_path)
    monkeypatch.setitem(app.extensions, "file_storage", storage)
    return storage


@pytest.fixture
def interrupted_upload(clock, storage, requester, pending_request):
    """The response to an upload that saved one of its two files before the store failed."""
    with patch.object(storage, "save", wraps=storage.save, side_effect=[DEFAULT, STORAGE_ERROR]):
        return upload_photo(requester, pending_request)


def test_account_deletion_removes_the_files(requester, pending_request, run_task, tmp_path):
    upload_photo(requester, pending_request)
    requester.delete("/me")

    run_task(delete_detached_photos)

    assert count_files(tmp_path) == 0


def test_account_deletion_hides_the_photo_before_the_task_runs(
    requester, responder, pending_request
):
    upload_photo(requester, pending_request)

    requester.delete("/me")

    assert responder.get_request(pending_request)["hasPhoto"] is False
    assert get_error(get_photo(responder, pending_request)) == (404, "not_found")


def test_account_deletion_covers_past_couples(requester, pending_request, run_task, tmp_path):
    upload_photo(requester, pending_request)
    requester.leave_couple()
    requester.delete("/me")

    run_task(delete_detached_photos)

    assert count_files(tmp_path) == 0


def test_account_deletion_keeps_the_files_of_the_partner(
    requester, responder, pending_request, run_task, tmp_path
):
    upload_photo(requester, pending_request)
    responder.delete("/me")

    run_task(delete_detached_photos)

    assert count_files(tmp_path) == 2


def test_files_are_removed_after_the_store_recovers(
    storage, requester, pending_request, run_task, tmp_path
):
    upload_photo(requester, pending_request)
    requester.delete("/me")
    outage = patch.object(storage, "delete", side_effect=STORAGE_ERROR)
    with outage, pytest.raises(FileStorageError):
        run_task(delete_detached_photos)

    run_task(delete_detached_photos)

    assert count_files(tmp_path) == 0


def test_storage_failure_gives_service_unavailable(interrupted_upload):
    assert get_error(interrupted_upload) == (503, "service_unavailable")


def test_interrupted_upload_can_be_retried(interrupted_upload, requester, pending_request):
    assert upload_photo(requester, pending_request).json["hasPhoto"] is True


def test_files_of_a_recent_unfinished_upload_are_kept(interrupted_upload, run_task, tmp_path):
    run_task(delete_detached_photos)

    assert count_files(tmp_path) == 1


def test_files_of_an_unfinished_upload_are_removed_after_an_hour(
    interrupted_upload, clock, run_task, tmp_path
):
    clock.shift(timedelta(hours=1))

    run_task(delete_detached_photos)

    assert count_files(tmp_path) == 0
