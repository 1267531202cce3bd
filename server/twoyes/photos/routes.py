from uuid import UUID

from flask import Blueprint, Response, request
from werkzeug.exceptions import RequestEntityTooLarge

from twoyes.api.endpoints import endpoint
from twoyes.auth.guard import get_current_user
from twoyes.photos import service
from twoyes.photos.schemas import PhotoQuery
from twoyes.purchase_requests.schemas import PurchaseRequestDetail
from twoyes.purchase_requests.serialization import serialize_request
from twoyes.transactions import release_connection

MAX_UPLOAD_BYTES = 15 * 1024 * 1024

blueprint = Blueprint("photos", __name__)


@blueprint.put("/requests/<uuid:request_id>/photo")
@endpoint({200: PurchaseRequestDetail}, errors=[403, 404, 409], request_media_type="image/*")
def set_photo(request_id: UUID) -> PurchaseRequestDetail:
    """Set a request's photo, once: JPEG, PNG, WebP or GIF, up to 15 MiB and 50 megapixels.

    Repeating the same bytes returns the current request.
    """
    user = get_current_user()
    purchase_request = service.set_photo(user, request_id, _read_upload())
    return serialize_request(purchase_request, user)


@blueprint.get("/requests/<uuid:request_id>/photo")
@endpoint({200: None}, errors=[404], response_media_type="image/jpeg")
def get_photo(request_id: UUID, query: PhotoQuery) -> Response:
    """Get a request's photo. Its longer edge is at most 2,048 pixels, or 480 for the thumbnail."""
    content = service.load_photo(get_current_user(), request_id, query.size)
    return Response(content, mimetype="image/jpeg")


def _read_upload() -> bytes:
    release_connection()
    # Werkzeug truncates a chunked body at this limit, so one more byte reveals an oversized one.
    request.max_content_length = MAX_UPLOAD_BYTES + 1
    upload = request.get_data()
    if len(upload) > MAX_UPLOAD_BYTES:
        raise RequestEntityTooLarge
    return upload
