"""Re-encodes an upload as upright JPEG files without its EXIF, GPS, XMP or comment data."""

import threading
from io import BytesIO

import gevent
from gevent.util import wrap_errors
from PIL import Image, ImageOps

from twoyes.errors import ErrorCode, UnprocessableError
from twoyes.photos.models import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 50_000_000
MAX_UPLOAD_EDGE_PIXELS = 65_535
EDGE_PIXELS_BY_SIZE = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 480}
JPEG_QUALITY = 85

# A decoded image of the maximum size takes 200 MB.
_decoding_semaphore = threading.BoundedSemaphore(2)


def encode_photo(upload: bytes) -> dict[PhotoSize, bytes]:
    """Return a JPEG file for each size, or raise `invalid_image` or `image_too_large`.

    The work runs on a native thread, where Pillow releases the GIL, so other greenlets continue.
    """
    # gevent prints any exception that a thread raises, so this one is returned instead.
    encode = wrap_errors((UnprocessableError,), _encode_sizes)
    with _decoding_semaphore:
        result: dict[PhotoSize, bytes] | UnprocessableError
        result = gevent.get_hub().threadpool.apply(encode, (upload,))
    if isinstance(result, UnprocessableError):
        raise result
    return result


def _encode_sizes(upload: bytes) -> dict[PhotoSize, bytes]:
    image = _decode_image(upload)
    return {size: _encode_jpeg(_downscale_image(image, size)) for size in PhotoSize}


def _decode_image(upload: bytes) -> Image.Image:
    """Return the upright image, scaled down to the full size."""
    try:
        # This reads only the header, so an oversized image is refused before it is decoded.
        image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_UPLOAD_EDGE_PIXELS:
            raise Image.DecompressionBombError
        return ImageOps.exif_transpose(_downscale_image(image, PhotoSize.FULL))
    except Image.DecompressionBombError as error:
        raise UnprocessableError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"the image exceeds {MAX_PIXEL_COUNT} pixels, or {MAX_UPLOAD_EDGE_PIXELS} on one edge",
        ) from error
    except Exception as error:
        # For a damaged file, Pillow raises anything from OSError to TypeError and struct.error.
        raise UnprocessableError(
            ErrorCode.INVALID_IMAGE, "the body is not a valid JPEG, PNG, WebP or GIF image"
        ) from error


def _downscale_image(image: Image.Image, size: PhotoSize) -> Image.Image:
    # Image.thumbnail rounds the short edge of a very narrow image to zero.
    scale = min(1, EDGE_PIXELS_BY_SIZE[size] / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height))


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new image has none of the upload's metadata, and puts white behind transparent pixels.
    canvas = Image.new("RGB", image.size, "white")
    pixels = image.convert("RGBA")
    canvas.paste(pixels, mask=pixels)

    # Without its color profile, a phone's wide-gamut photo looks desaturated.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
