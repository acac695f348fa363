"""The layout that every PDF shares. All text arguments are plain text, never markup."""

from common.pdf.document import DocumentHeader, PdfFile, create_pdf_response, render_document
from common.pdf.images import CaptionedPhoto, Signature, create_photo_grid, create_signature_block
from common.pdf.styles import TextColor
from common.pdf.tables import Cell, Column, create_field_grid, create_table, create_totals
from common.pdf.text import create_caption, create_section, create_text, format_timestamp

__all__ = [
    "CaptionedPhoto",
    "Cell",
    "Column",
    "DocumentHeader",
    "PdfFile",
    "Signature",
    "TextColor",
    "create_caption",
    "create_field_grid",
    "create_pdf_response",
    "create_photo_grid",
    "create_section",
    "create_signature_block",
    "create_table",
    "create_text",
    "create_totals",
    "format_timestamp",
    "render_document",
]
