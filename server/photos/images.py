"""Validates uploaded images and converts them to upright sRGB JPEGs."""

import logging
import struct
from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageCms

from common.errors import InvalidFieldError

logger = logging.getLogger(__name__)

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 480
JPEG_QUALITY = 80
# `ImageOps.exif_transpose` also rewrites the EXIF data, which fails if any tag is malformed.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class Jpeg(NamedTuple):
    content: bytes
    width: int
    height: int


def normalize_image(content: bytes) -> Jpeg:
    """Return `content` as a stored JPEG. A JPEG that needs no change is kept, since encoding it again loses detail."""
    image = _decode_image(content)
    is_upright = _read_transposition(image) is None
    if image.format == "JPEG" and image.mode == "RGB" and is_upright and max(image.size) <= MAX_EDGE_PX:
        return Jpeg(content, *image.size)
    return _encode_jpeg(image, MAX_EDGE_PX)


def render_thumbnail(content: bytes) -> bytes:
    return _encode_jpeg(Image.open(BytesIO(content)), THUMBNAIL_EDGE_PX).content


def _decode_image(content: bytes) -> Image.Image:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFieldError("file", "file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.load()
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise InvalidFieldError("file", "too_many_pixels", f"file exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldError("file", "invalid_image", "file is not a complete JPEG or PNG") from error
    return image


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        return TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, ValueError, struct.error) as error:
        logger.info("Ignoring unreadable EXIF data: %s", error)
        return None


def _encode_jpeg(image: Image.Image, max_edge_px: int) -> Jpeg:
    transposition = _read_transposition(image)
    image = _convert_to_srgb(image)
    image.thumbnail((max_edge_px, max_edge_px), Image.Resampling.LANCZOS)
    if transposition is not None:
        image = image.transpose(transposition)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return Jpeg(output.getvalue(), *image.size)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them, which would turn the image white.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    if image.mode not in ("L", "CMYK"):
        image = image.convert("RGB")

    if icc_profile:
        try:
            srgb_profile = ImageCms.createProfile("sRGB")
            return ImageCms.buildTransform(BytesIO(icc_profile), srgb_profile, image.mode, "RGB").apply(image)
        except ImageCms.PyCMSError as error:
            logger.info("Ignoring an unusable ICC profile for mode=%s: %s", image.mode, error)
    return image.convert("RGB")
