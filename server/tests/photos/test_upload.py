from io import BytesIO

import pytest
from PIL import Image

from tests.support.api_client import CHUNKED_OPTIONS, get_error
from tests.support.photos import create_image, get_photo, upload_photo
from twoyes.photos.images import encode_photo

FIFTEEN_MEBIBYTES = 15 * 1024 * 1024
# An orientation, followed by a resolution that is stored as text.
DAMAGED_EXIF = b"Exif\0\0" + bytes.fromhex(
    "4d4d002a00000008 0002 011200030000000100060000 011a00020000000261000000 00000000"
)


def test_upload_sets_has_photo_and_keeps_the_version(requester, pending_request):
    response = upload_photo(requester, pending_request)

    assert (response.json["hasPhoto"], response.json["version"]) == (True, 1)


def test_partner_gets_the_photo_as_jpeg(requester, responder, pending_request):
    upload_photo(requester, pending_request)

    response = get_photo(responder, pending_request)

    assert (response.status_code, response.content_type) == (200, "image/jpeg")


def test_former_partner_still_gets_the_photo(requester, responder, pending_request):
    upload_photo(requester, pending_request)
    requester.leave_couple()

    assert get_photo(responder, pending_request).status_code == 200


def test_request_without_a_photo_gives_not_found(requester, pending_request):
    assert get_error(get_photo(requester, pending_request)) == (404, "not_found")


def test_closed_request_accepts_a_photo(couple, requester):
    request = couple.create_request("approved")

    assert upload_photo(requester, request).status_code == 200


def test_responder_cannot_upload(responder, pending_request):
    assert get_error(upload_photo(responder, pending_request)) == (403, "not_requester")


def test_dissolved_couple_accepts_no_photo(requester, pending_request):
    requester.leave_couple()

    assert get_error(upload_photo(requester, pending_request)) == (409, "couple_not_active")


def test_same_bytes_again_are_a_retry(requester, pending_request):
    upload_photo(requester, pending_request)

    assert upload_photo(requester, pending_request).status_code == 200


def test_second_photo_is_refused(requester, pending_request):
    upload_photo(requester, pending_request, create_image(color="red"))

    response = upload_photo(requester, pending_request, create_image(color="blue"))

    assert get_error(response) == (409, "photo_already_set")


def test_upload_is_refused_if_another_finishes_during_its_encoding(
    requester, pending_request, sign_in, build_app, monkeypatch
):
    other_device = sign_in(requester.email, build_app())

    def encode_after_other_upload(upload):
        monkeypatch.setattr("twoyes.photos.service.encode_photo", encode_photo)
        upload_photo(other_device, pending_request, create_image(color="blue"))
        return encode_photo(upload)

    monkeypatch.setattr("twoyes.photos.service.encode_photo", encode_after_other_upload)

    response = upload_photo(requester, pending_request, create_image(color="red"))

    assert get_error(response) == (409, "photo_already_set")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(create_image(image_format="TIFF"), id="unsupported format"),
        pytest.param(create_image((600, 400))[:1000], id="truncated"),
        pytest.param(create_image(exif=DAMAGED_EXIF), id="damaged metadata"),
    ],
)
def test_file_that_is_not_a_supported_image_is_refused(requester, pending_request, content):
    assert get_error(upload_photo(requester, pending_request, content)) == (422, "invalid_image")


def test_refused_file_leaves_the_request_unchanged(requester, pending_request):
    upload_photo(requester, pending_request, b"not an image")

    assert requester.get_request(pending_request) == pending_request


@pytest.mark.parametrize("size", [(10_001, 5_000), (20_000, 10_000), (65_536, 1)])
def test_image_with_too_many_pixels_is_refused(requester, pending_request, size):
    content = create_image(size, mode="1", color=0, image_format="PNG")

    assert get_error(upload_photo(requester, pending_request, content)) == (422, "image_too_large")


def test_file_of_15_mebibytes_is_accepted(requester, pending_request):
    content = create_image().ljust(FIFTEEN_MEBIBYTES)

    assert upload_photo(requester, pending_request, content).status_code == 200


def test_file_over_15_mebibytes_is_refused(requester, pending_request):
    response = upload_photo(requester, pending_request, create_image().ljust(FIFTEEN_MEBIBYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_chunked_file_over_15_mebibytes_is_refused(requester, pending_request):
    content = create_image().ljust(FIFTEEN_MEBIBYTES + 100)

    response = upload_photo(requester, pending_request, content, **CHUNKED_OPTIONS)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("query", "expected_size"), [({}, (2048, 1536)), ({"size": "thumbnail"}, (480, 360))]
)
def test_photo_is_served_in_the_requested_size(requester, pending_request, query, expected_size):
    upload_photo(requester, pending_request, create_image((4000, 3000)))

    response = get_photo(requester, pending_request, **query)

    assert Image.open(BytesIO(response.data)).size == expected_size
