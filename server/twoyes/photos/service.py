"""Stores, serves and deletes photos. No lock is held while an image is encoded or transferred."""

import hashlib
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, update

from twoyes.clock import get_current_time
from twoyes.couples.access import require_active_couple
from twoyes.couples.models import Couple
from twoyes.errors import ConflictError, ErrorCode, NotFoundError
from twoyes.extensions import db
from twoyes.live_updates.publishing import announce_change
from twoyes.live_updates.schemas import ResourceType
from twoyes.photos.images import encode_photo
from twoyes.photos.models import Photo, PhotoSize
from twoyes.photos.storage import get_file_storage
from twoyes.purchase_requests.access import HAS_REQUEST_ID, IS_VISIBLE_TO_USER, lock_request
from twoyes.purchase_requests.models import PurchaseRequest
from twoyes.purchase_requests.service import require_requester
from twoyes.task_queue import TaskName, enqueue_task
from twoyes.transactions import release_connection
from twoyes.users.models import Membership, User

UPLOAD_TIMEOUT = timedelta(hours=1)

SELECT_VISIBLE_PHOTO = select(Photo).join(PurchaseRequest).where(HAS_REQUEST_ID, IS_VISIBLE_TO_USER)


def set_photo(user: User, request_id: UUID, upload: bytes) -> PurchaseRequest:
    """Set the photo of the user's request, once. The same `upload` again is a retry."""
    upload_hash = hashlib.sha256(upload).digest()
    _, request = _lock_request_for_upload(user, request_id, upload_hash)
    release_connection()
    if request.has_photo:
        return request

    photo = _store_photo(encode_photo(upload), upload_hash)

    # The couple may have been dissolved, or a parallel retry may have finished, meanwhile.
    couple, request = _lock_request_for_upload(user, request_id, upload_hash)
    photo.upload_expires_at = None
    if not request.has_photo:
        photo.request_id = request.id
        request.has_photo = True
        request.updated_at = get_current_time()
        announce_change(ResourceType.REQUEST, request.id, couple.member_ids)
    db.session.commit()
    return request


def load_photo(user: User, request_id: UUID, size: PhotoSize) -> bytes:
    """Return the JPEG file of a request of the user's current or past couple."""
    photo = db.session.scalar(SELECT_VISIBLE_PHOTO, {"user_id": user.id, "request_id": request_id})
    if photo is None:
        raise NotFoundError(f"photo of request {request_id} not found")
    release_connection()
    return get_file_storage().load(photo.get_storage_key(size))


def delete_user_photos(user_id: UUID) -> None:
    """Detach the user's photos in the current transaction. A task then removes their files."""
    couple_ids = select(Membership.couple_id).where(Membership.user_id == user_id)
    has_photo_by_user = (
        PurchaseRequest.couple_id.in_(couple_ids),
        PurchaseRequest.requester_id == user_id,
        PurchaseRequest.has_photo,
    )
    request_ids = select(PurchaseRequest.id).where(*has_photo_by_user)
    db.session.execute(
        update(Photo).where(Photo.request_id.in_(request_ids)).values(request_id=None)
    )
    db.session.execute(update(PurchaseRequest).where(*has_photo_by_user).values(has_photo=False))
    enqueue_task(TaskName.DELETE_DETACHED_PHOTOS)


def delete_detached_photos() -> None:
    """Remove the photos without a request. After a storage failure, the next run continues."""
    is_upload_inactive = or_(
        Photo.upload_expires_at.is_(None), Photo.upload_expires_at <= get_current_time()
    )
    photos = db.session.scalars(select(Photo).where(Photo.request_id.is_(None), is_upload_inactive))
    for photo in photos.all():
        for size in PhotoSize:
            get_file_storage().delete(photo.get_storage_key(size))
        # Unlike a flush, a DELETE statement tolerates a row that a parallel run has deleted.
        db.session.execute(delete(Photo).where(Photo.id == photo.id))
        db.session.commit()


def _lock_request_for_upload(
    user: User, request_id: UUID, upload_hash: bytes
) -> tuple[Couple, PurchaseRequest]:
    """Lock a request that accepts a photo from `user`, or that already has this upload."""
    couple, request = lock_request(user, request_id)
    require_requester(request, user)
    stored_hash = db.session.scalar(select(Photo.upload_hash).filter_by(request_id=request.id))
    if stored_hash is None:
        require_active_couple(couple)
    elif stored_hash != upload_hash:
        raise ConflictError(ErrorCode.PHOTO_ALREADY_SET, f"request {request.id} has another photo")
    return couple, request


def _store_photo(files_by_size: dict[PhotoSize, bytes], upload_hash: bytes) -> Photo:
    photo = Photo(upload_hash=upload_hash, upload_expires_at=get_current_time() + UPLOAD_TIMEOUT)
    db.session.add(photo)
    db.session.commit()
    for size, content in files_by_size.items():
        get_file_storage().save(photo.get_storage_key(size), content)
    return photo
