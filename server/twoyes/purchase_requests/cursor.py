"""The opaque cursor of keyset paging."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from pydantic_core import PydanticCustomError


class Cursor(BaseModel):
    """The sort key of the last request of a page."""

    time: AwareDatetime
    id: UUID


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except (TypeError, ValueError) as error:
        raise PydanticCustomError("cursor", "Input should be the nextCursor of a page") from error
