from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twoyes.extensions import Base


class PhotoSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


class Photo(Base):
    """The stored files of one upload.

    The row is committed before the files are written and deleted after they are removed, so no
    failure leaves a file that nothing refers to. A task removes every photo without a request.
    """

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("purchase_requests.id", ondelete="SET NULL"), unique=True
    )
    # The SHA-256 of the uploaded bytes, which distinguishes a retry from a second photo.
    upload_hash: Mapped[bytes]
    # Set while the files are being written, to protect them from the task until that time.
    upload_expires_at: Mapped[datetime | None]

    def get_storage_key(self, size: PhotoSize) -> str:
        return f"photos/v1/{self.id}-{size}.jpg"
