from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.client import create_client
from tests.support.database import count_rows
from tests.support.images import create_image, download_image, encode_image, upload_document
from wardfix.media.images import MAX_PHOTO_BYTES
from wardfix.media.models import Photo

ROTATE_90_CLOCKWISE_ORIENTATION = 6


@pytest.fixture
def client(admin):
    return create_client(admin)


def upload_and_download(client, asset, content):
    return download_image(client, upload_document(client, asset, content).json["url"])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_is_stored_as_jpeg(client, asset, image_format):
    image = upload_and_download(client, asset, create_image((64, 48), image_format))

    assert (image.format, image.size) == ("JPEG", (64, 48))


def test_long_edge_is_reduced_to_1600_pixels(client, asset):
    assert upload_and_download(client, asset, create_image((4000, 3000))).size == (1600, 1200)


def test_stored_image_is_upright(client, asset):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE_ORIENTATION

    assert upload_and_download(client, asset, create_image((64, 48), exif=exif)).size == (48, 64)


def test_stored_image_has_no_metadata(client, asset):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = create_image(exif=exif, comment="Bed 4", xmp=b"<location>Bed 4</location>")

    image = upload_and_download(client, asset, content)

    assert {"exif", "comment", "xmp"} <= Image.open(BytesIO(content)).info.keys()
    assert {"exif", "comment", "xmp"}.isdisjoint(image.info)


def test_transparent_pixels_become_white(client, asset):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert upload_and_download(client, asset, content).getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_grayscale_scan_keeps_its_brightness(client, asset):
    content = encode_image(Image.new("I;16", (8, 8), 64 * 256), "PNG")

    assert upload_and_download(client, asset, content).getpixel((4, 4)) == (64, 64, 64)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", create_image((800, 600))[:-500], create_image(image_format="TIFF")],
    ids=["empty", "text", "truncated", "unsupported_format"],
)
def test_invalid_image_is_refused(client, asset, content):
    response = upload_document(client, asset, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")
    assert count_rows(Photo) == 0


def test_text_in_place_of_the_file_part_is_refused(client, asset):
    response = upload_document(client, asset, file="photo.jpg")

    assert list(response.json["fieldErrors"]) == ["file"]


@pytest.mark.parametrize(
    ("byte_count", "expected_status_code"),
    [(MAX_PHOTO_BYTES, 201), (MAX_PHOTO_BYTES + 1, 413), (2 * MAX_PHOTO_BYTES, 413)],
)
def test_file_size_limit_is_10_megabytes(client, asset, byte_count, expected_status_code):
    content = create_image().ljust(byte_count, b"\x00")

    assert upload_document(client, asset, content).status_code == expected_status_code


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_image_over_50_megapixels_is_refused(client, asset, size):
    response = upload_document(client, asset, encode_image(Image.new("1", size), "PNG"))

    assert response.status_code == 413
    assert "50 megapixels" in response.json["message"]
