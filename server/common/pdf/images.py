from collections.abc import Iterable, Sequence
from io import BytesIO
from typing import NamedTuple

import PIL.Image
from django.utils.translation import gettext as _
from reportlab.platypus import Flowable, HRFlowable, Image, KeepTogether, Spacer, Table

from common.pdf.styles import ALL_CELLS, CONTENT_WIDTH, FILL_COLOR, GAP, LAYOUT_TABLE_STYLE, TextColor
from common.pdf.tables import split_into_rows
from common.pdf.text import create_caption, create_heading, create_text

HALF_WIDTH = (CONTENT_WIDTH - GAP) / 2
# The aspect ratio of a phone camera, so that a landscape photo fills its frame.
PHOTO_HEIGHT = HALF_WIDTH * 3 / 4
SIGNATURE_HEIGHT = 44
# Over 200 dpi in print. Full-size photos would make the file too large to email.
PHOTO_EDGE_PX = 800


class CaptionedPhoto(NamedTuple):
    # None while the phone has not uploaded the file.
    jpeg: bytes | None
    title: str
    caption: str = ""


class Signature(NamedTuple):
    # None leaves the line blank.
    png: bytes | None
    name: str
    caption: str = ""


def create_photo_grid(photos: Iterable[CaptionedPhoto]) -> list[Flowable]:
    """Return a Photos section, or nothing for no photos. With a generator, one full-size file is held at a time."""
    cells = [
        [_create_photo_frame(jpeg), Spacer(0, 4), create_text(title), create_caption(caption)]
        for jpeg, title, caption in photos
    ]
    if not cells:
        return []
    first_row, *other_rows = (_create_two_columns([row]) for row in split_into_rows(cells, 2))
    return [KeepTogether([create_heading(_("Photos")), first_row]), *map(KeepTogether, other_rows)]


def create_signature_block(title: str, signatures: Sequence[Signature], *, statement: str) -> Flowable:
    """Return a section of one or two `signatures` beneath the `statement` that they confirm."""
    images = [
        _fit_image(signature.png, SIGNATURE_HEIGHT) if signature.png else Spacer(0, SIGNATURE_HEIGHT / 2)
        for signature in signatures
    ]
    labels = [
        [
            HRFlowable(width="100%", thickness=0.75, color=TextColor.DEFAULT.value, spaceAfter=4),
            create_text(signature.name, is_bold=True),
            create_caption(signature.caption),
        ]
        for signature in signatures
    ]
    table = _create_two_columns([*split_into_rows(images, 2), *split_into_rows(labels, 2)])
    return KeepTogether([create_heading(title), create_text(statement), Spacer(0, GAP / 2), table])


def _create_two_columns(rows: list[list[Flowable]]) -> Table:
    style = [*LAYOUT_TABLE_STYLE, ("RIGHTPADDING", (0, 0), (0, -1), GAP)]
    return Table(rows, colWidths=[HALF_WIDTH + GAP, HALF_WIDTH], splitInRow=1, style=style)


def _create_photo_frame(jpeg: bytes | None) -> Table:
    if jpeg is None:
        content = create_caption(_("This photo is still uploading from the phone."))
    else:
        content = _fit_image(_downscale_jpeg(jpeg), PHOTO_HEIGHT)
    style = [("BACKGROUND", *ALL_CELLS, FILL_COLOR), ("ALIGN", *ALL_CELLS, "CENTER"), ("VALIGN", *ALL_CELLS, "MIDDLE")]
    return Table([[content]], colWidths=HALF_WIDTH, rowHeights=PHOTO_HEIGHT, style=style)


def _fit_image(content: bytes, max_height: float) -> Image:
    return Image(BytesIO(content), width=HALF_WIDTH, height=max_height, kind="proportional")


def _downscale_jpeg(jpeg: bytes) -> bytes:
    image = PIL.Image.open(BytesIO(jpeg))
    image.thumbnail((PHOTO_EDGE_PX, PHOTO_EDGE_PX))
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
