from io import BytesIO

from PIL import Image

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(color=RED, size=(64, 48)):
    return encode_image(Image.new("RGB", size, color))


def read_pixel(content, position=(0, 0)):
    return Image.open(BytesIO(content), formats=["JPEG"]).getpixel(position)
