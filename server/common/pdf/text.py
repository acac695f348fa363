import unicodedata
from datetime import datetime, tzinfo

from django.utils.formats import date_format
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable, Paragraph

from common.pdf.font_fallback import convert_to_markup
from common.pdf.styles import BOLD_FONT, GAP, REGULAR_FONT, TextColor

LINE_HEIGHT_RATIO = 1.3
MIN_SECTION_HEIGHT = 100


def create_text(
    text: str,
    *,
    size: float = 9.5,
    color: TextColor = TextColor.DEFAULT,
    is_bold: bool = False,
    is_right_aligned: bool = False,
) -> Paragraph:
    """Return a wrapping paragraph that keeps the line breaks and markup characters of `text`."""
    style = ParagraphStyle(
        "text",
        fontName=BOLD_FONT if is_bold else REGULAR_FONT,
        fontSize=size,
        leading=size * LINE_HEIGHT_RATIO,
        textColor=color.value,
        alignment=TA_RIGHT if is_right_aligned else TA_LEFT,
    )
    # ReportLab does not position combining accents, so they are composed with their letters first.
    lines = unicodedata.normalize("NFC", text).splitlines()
    return Paragraph("<br/>".join(map(convert_to_markup, lines)), style)


def create_caption(text: str, *, color: TextColor = TextColor.SECONDARY, is_right_aligned: bool = False) -> Paragraph:
    return create_text(text, size=8, color=color, is_right_aligned=is_right_aligned)


def create_heading(title: str) -> Paragraph:
    heading = create_text(title, size=12, color=TextColor.PRIMARY, is_bold=True)
    heading.spaceBefore, heading.spaceAfter = GAP * 1.25, GAP / 2
    return heading


def create_section(title: str, *content: Flowable) -> list[Flowable]:
    """Return `content` beneath a heading that never ends a page. `keepWithNext` would move a whole long table."""
    return [CondPageBreak(MIN_SECTION_HEIGHT), create_heading(title), *content]


def format_timestamp(timestamp: datetime, time_zone: tzinfo) -> str:
    """Format in the active language, with the zone's abbreviation."""
    local_time = timestamp.astimezone(time_zone)
    return f"{date_format(local_time)}, {date_format(local_time, 'g:i A T')}"
