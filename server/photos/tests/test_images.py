from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms
from PIL.Image import Transpose

from common.errors import InvalidFieldError
from photos.images import normalize_image
from photos.tests.images import BLUE, RED, create_jpeg, encode_image, read_pixel

GRAY = (128, 128, 128)
WHITE = (255, 255, 255)
SIZE = (64, 48)


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def test_an_upright_jpeg_is_not_encoded_again():
    content = create_jpeg(size=(2048, 1536))

    assert normalize_image(content) == (content, 2048, 1536)


def test_a_converted_image_has_jpeg_quality_80():
    image = Image.new("RGB", SIZE)

    jpeg = normalize_image(encode_image(image, "PNG"))

    expected_image = Image.open(BytesIO(encode_image(image, quality=80)))
    assert Image.open(BytesIO(jpeg.content)).quantization == expected_image.quantization


def test_a_4032_by_3024_photo_with_orientation_6_becomes_1536_by_2048():
    jpeg = normalize_image(encode_image(Image.new("RGB", (4032, 3024)), exif=create_exif(6)))

    assert (jpeg.width, jpeg.height) == (1536, 2048)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    ("orientation", "sensor_transposition"),
    [
        (2, Transpose.FLIP_LEFT_RIGHT),
        (3, Transpose.ROTATE_180),
        (4, Transpose.FLIP_TOP_BOTTOM),
        (5, Transpose.TRANSPOSE),
        (6, Transpose.ROTATE_90),
        (7, Transpose.TRANSVERSE),
        (8, Transpose.ROTATE_270),
    ],
)
def test_each_exif_orientation_is_stored_upright(image_format, orientation, sensor_transposition):
    image = Image.new("RGB", SIZE, BLUE)
    image.paste(RED, (0, 0, 16, 16))

    jpeg = normalize_image(
        encode_image(image.transpose(sensor_transposition), image_format, exif=create_exif(orientation))
    )

    assert (jpeg.width, jpeg.height) == SIZE
    assert read_pixel(jpeg.content) == pytest.approx(RED, abs=24)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected_color"),
    [
        ("L", 128, "JPEG", {}, GRAY),
        ("CMYK", (0, 255, 255, 0), "JPEG", {}, RED),
        ("RGB", RED, "JPEG", {"progressive": True}, RED),
        ("RGB", RED, "MPO", {"save_all": True, "append_images": [Image.new("RGB", SIZE, BLUE)]}, RED),
        ("1", 1, "PNG", {}, WHITE),
        ("I;16", 32768, "PNG", {}, GRAY),
        ("P", RED, "PNG", {}, RED),
        ("P", RED, "PNG", {"transparency": 0}, WHITE),
        ("LA", (0, 0), "PNG", {}, WHITE),
        ("RGBA", (0, 0, 0, 127), "PNG", {}, GRAY),
        ("RGB", RED, "PNG", {"icc_profile": b"not a profile"}, RED),
        ("RGB", RED, "PNG", {"exif": b"Exif\x00\x00not a directory"}, RED),
        ("RGB", RED, "JPEG", {"exif": b"Exif\x00\x00not a directory", "dpi": (72, 72)}, RED),
    ],
)
def test_each_encoding_keeps_its_color(mode, color, image_format, options, expected_color):
    jpeg = normalize_image(encode_image(Image.new(mode, SIZE, color), image_format, **options))

    assert read_pixel(jpeg.content) == pytest.approx(expected_color, abs=4)


def test_an_embedded_color_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = srgb_profile.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")

    jpeg = normalize_image(encode_image(Image.new("RGB", SIZE, RED), "PNG", icc_profile=swapped_profile))

    assert read_pixel(jpeg.content) == pytest.approx(BLUE, abs=8)


@pytest.mark.parametrize("edge_px", [7072, 14_000])
def test_an_image_over_50_megapixels_is_refused_from_its_header(edge_px):
    header = encode_image(Image.new("1", (edge_px, edge_px)), "PNG")[:100]

    with pytest.raises(InvalidFieldError) as error:
        normalize_image(header)

    assert error.value.code == "too_many_pixels"
