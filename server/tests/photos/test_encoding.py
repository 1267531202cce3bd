from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.photos import create_image
from twoyes.photos.images import encode_photo
from twoyes.photos.models import PhotoSize

ROTATE_90_CLOCKWISE = 6


def reencode_image(content, size=PhotoSize.FULL):
    return Image.open(BytesIO(encode_photo(content)[size]))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_every_accepted_format_becomes_jpeg(image_format):
    assert reencode_image(create_image(image_format=image_format)).format == "JPEG"


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("I;16", "PNG")]
)
def test_every_color_mode_becomes_rgb(mode, image_format):
    content = create_image((3000, 90), mode=mode, color=0, image_format=image_format)

    assert reencode_image(content).mode == "RGB"


def test_small_image_is_not_enlarged():
    assert reencode_image(create_image((60, 40))).size == (60, 40)


def test_very_narrow_image_keeps_one_pixel():
    assert reencode_image(create_image((2000, 1)), PhotoSize.THUMBNAIL).size == (480, 1)


def test_orientation_is_applied_to_the_pixels():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    assert reencode_image(create_image((4096, 2048), exif=exif)).size == (1024, 2048)


@pytest.mark.parametrize("size", PhotoSize)
def test_exif_and_gps_are_removed(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Phone 12"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}

    assert dict(reencode_image(create_image(exif=exif), size).getexif()) == {}


@pytest.mark.parametrize("metadata_name", ["comment", "xmp"])
def test_text_metadata_is_removed(metadata_name):
    content = create_image(**{metadata_name: b"12 Garden Street"})

    assert b"12 Garden Street" not in encode_photo(content)[PhotoSize.FULL]


def test_color_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert reencode_image(create_image(icc_profile=profile)).info["icc_profile"] == profile


def test_transparent_pixels_become_white():
    content = create_image(mode="RGBA", color=(0, 0, 0, 0), image_format="PNG")

    assert reencode_image(content).getpixel((0, 0)) == (255, 255, 255)
