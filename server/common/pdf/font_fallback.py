"""ReportLab uses one font for a paragraph, and draws nothing for a character that the font lacks."""

import re
from functools import cache
from xml.sax.saxutils import escape

from anyascii import anyascii
from reportlab.pdfbase.pdfmetrics import getFont, registerFont
from reportlab.pdfbase.ttfonts import TTFont

from common.pdf.styles import FONT_DIRECTORY, REGULAR_FONT

FALLBACK_FILE_NAMES = ("Symbola.ttf", "WenQuanYiMicroHei.ttc")
# The joiner, variation selectors and skin tones, which have no effect on a monochrome emoji.
EMOJI_MODIFIER_PATTERN = re.compile(r"[\u200d\ufe0e\ufe0f\U0001f3fb-\U0001f3ff]")


def convert_to_markup(text: str) -> str:
    """Return paragraph markup for one line of `text`. A character that no font has is transliterated."""
    return "".join(map(_convert_character, EMOJI_MODIFIER_PATTERN.sub("", text)))


def _convert_character(character: str) -> str:
    if character.isspace() or ord(character) in getFont(REGULAR_FONT).face.charToGlyph:
        return escape(character)
    for font in map(_load_font, FALLBACK_FILE_NAMES):
        if ord(character) in font.face.charToGlyph:
            return f'<font name="{font.fontName}">{character}</font>'
    return escape(anyascii(character))


@cache
def _load_font(file_name: str) -> TTFont:
    """Load on first use, because the files are large and few documents need them."""
    path = FONT_DIRECTORY / file_name
    font = TTFont(path.stem, path)
    registerFont(font)
    return font
