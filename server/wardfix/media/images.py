"""Validates an uploaded image and re-encodes it as an upright JPEG without metadata."""

from io import BytesIO

from gevent import get_hub
from gevent.util import wrap_errors
from PIL import Image, ImageOps

from wardfix.common.errors import ApiError, InvalidInputError, TooLargeError

MAX_PHOTO_MEGABYTES = 10
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 50
PHOTO_LONG_EDGE_PIXELS = 1600
THUMBNAIL_LONG_EDGE_PIXELS = 400
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def normalize_upload(content: bytes) -> bytes:
    if len(content) > MAX_PHOTO_BYTES:
        message = f"file exceeds the limit of {MAX_PHOTO_MEGABYTES} MB."
        raise TooLargeError("payload_too_large", message)
    # Decoding runs in a native thread because it would block a gevent worker. The thread returns
    # an ApiError as its result, because gevent logs a raised one as a crash.
    result = get_hub().threadpool.apply(wrap_errors((ApiError,), validate_and_encode), (content,))
    if isinstance(result, BaseException):
        raise result
    return result


def validate_and_encode(content: bytes) -> bytes:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            return encode_jpeg(image, PHOTO_LONG_EDGE_PIXELS)
    except Image.DecompressionBombError as error:
        message = f"file exceeds the limit of {MAX_PHOTO_MEGAPIXELS} megapixels."
        raise TooLargeError("payload_too_large", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        field_errors = {"file": ["Must be a complete JPEG, PNG or WebP image."]}
        raise InvalidInputError(field_errors, "invalid_image") from error


def create_thumbnail(content: bytes) -> bytes:
    with Image.open(BytesIO(content)) as image:
        return encode_jpeg(image, THUMBNAIL_LONG_EDGE_PIXELS)


def encode_jpeg(image: Image.Image, long_edge_pixels: int) -> bytes:
    bounds = (long_edge_pixels, long_edge_pixels)
    image.draft("RGB", bounds)  # Lets a large JPEG decode at a fraction of its size.
    ImageOps.exif_transpose(image, in_place=True)
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them, which would turn a scan white.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA" if image.has_transparency_data else "RGB")
    foreground.thumbnail(bounds)
    # A new image has no metadata, and gives transparent pixels a white background.
    canvas = Image.new("RGB", foreground.size, "white")
    canvas.paste(foreground, mask=foreground if foreground.has_transparency_data else None)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
