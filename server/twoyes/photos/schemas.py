from twoyes.api.schemas import InputSchema
from twoyes.photos.models import PhotoSize


class PhotoQuery(InputSchema):
    size: PhotoSize = PhotoSize.FULL
