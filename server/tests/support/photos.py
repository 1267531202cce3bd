"""Builds image files, and sends them to the photo routes."""

from io import BytesIO

from PIL import Image


def create_image(size=(60, 40), *, mode="RGB", color="red", image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def upload_photo(user, request, content=None, **options):
    content = create_image() if content is None else content
    path = f"/requests/{request['id']}/photo"
    return user.open("PUT", path, data=content, content_type="image/jpeg", **options)


def get_photo(user, request, **query):
    return user.get(f"/requests/{request['id']}/photo", **query)
