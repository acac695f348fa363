"""Fonts, colors and page geometry. Lengths are in points."""

from enum import StrEnum
from pathlib import Path

from reportlab.lib.pagesizes import LETTER
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 42
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
GAP = 12

PRIMARY_COLOR = "#134686"
FILL_COLOR = "#F2F5F8"
DIVIDER_COLOR = "#E0E4EA"

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# The standard PDF fonts cover only Western European letters. Roboto covers Latin with Vietnamese, Greek and Cyrillic.
REGULAR_FONT = "Roboto-Regular"
BOLD_FONT = "Roboto-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))


class TextColor(StrEnum):
    DEFAULT = "#242424"
    SECONDARY = "#6A6982"
    PRIMARY = PRIMARY_COLOR
    SUCCESS = "#0D8042"
    DANGER = "#C50F1F"
    WARNING = "#856404"
    INVERSE = "#FFFFFF"


# The cell range of a table style command that applies to the whole table.
ALL_CELLS = ((0, 0), (-1, -1))

# For a table that only positions its cells.
LAYOUT_TABLE_STYLE = [("VALIGN", *ALL_CELLS, "TOP"), ("LEFTPADDING", *ALL_CELLS, 0), ("RIGHTPADDING", *ALL_CELLS, 0)]
