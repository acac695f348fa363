from collections.abc import Sequence
from io import BytesIO
from threading import Lock
from typing import NamedTuple

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from django.utils.translation import gettext as _
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate, Table

from common.pdf.styles import (
    ALL_CELLS,
    CONTENT_WIDTH,
    GAP,
    LAYOUT_TABLE_STYLE,
    MARGIN,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    PRIMARY_COLOR,
    REGULAR_FONT,
    TextColor,
)
from common.pdf.text import create_caption, create_text

FOOTER_Y = 24
# Saving embeds the fonts, and ReportLab reads each font through one file position that all threads share.
SAVE_LOCK = Lock()


class DocumentHeader(NamedTuple):
    company_name: str
    project_name: str
    project_code: str
    # The kind of document and its number.
    title: str
    subtitle: str = ""


class PdfFile(NamedTuple):
    file_name: str
    content: bytes


class PageCountCanvas(Canvas):
    """Each page refers to a PDF form for its number. The forms are drawn last, when the page count is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"pageNumber{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            label = _("Page %(number)d of %(count)d") % {"number": page_number, "count": page_count}
            self.beginForm(f"pageNumber{page_number}")
            _draw_flowable(self, create_caption(label, is_right_aligned=True), FOOTER_Y)
            self.endForm()
        with SAVE_LOCK:
            super().save()


def render_document(header: DocumentHeader, content: Sequence[Flowable]) -> PdfFile:
    """Return a US Letter PDF in the active language, with `header` and "Page N of M" on every page."""
    header_table = _create_header_table(header)
    _width, header_height = header_table.wrap(CONTENT_WIDTH, PAGE_HEIGHT)
    header_y = PAGE_HEIGHT - MARGIN - header_height
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, header_y - MARGIN, leftPadding=0, rightPadding=0, topPadding=GAP)
    page = PageTemplate(frames=[frame], onPage=lambda canvas, _document: _draw_flowable(canvas, header_table, header_y))

    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[page],
        initialFontName=REGULAR_FONT,
        title=header.title,
        subject=header.project_name,
        author=header.company_name,
        creator="Hourbeam",
    )
    document.build(list(content), canvasmaker=PageCountCanvas)
    file_stem = slugify(f"{header.project_code} {header.title}")
    return PdfFile(f"{file_stem}.pdf", output.getvalue())


def create_pdf_response(file: PdfFile) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=True, filename=file.file_name)
    return HttpResponse(file.content, content_type="application/pdf", headers={"Content-Disposition": disposition})


def _create_header_table(header: DocumentHeader) -> Table:
    left_cell = [
        create_text(header.company_name, size=16, color=TextColor.PRIMARY, is_bold=True),
        create_text(f"{header.project_name} · {header.project_code}", color=TextColor.SECONDARY),
    ]
    right_cell = [
        create_text(header.title, size=16, is_bold=True, is_right_aligned=True),
        create_text(header.subtitle, color=TextColor.SECONDARY, is_right_aligned=True),
    ]
    style = [*LAYOUT_TABLE_STYLE, ("BOTTOMPADDING", *ALL_CELLS, 10), ("LINEBELOW", *ALL_CELLS, 1.5, PRIMARY_COLOR)]
    return Table([[left_cell, right_cell]], colWidths=[CONTENT_WIDTH * 0.6, CONTENT_WIDTH * 0.4], style=style)


def _draw_flowable(canvas: Canvas, flowable: Flowable, y: float) -> None:
    flowable.wrapOn(canvas, CONTENT_WIDTH, PAGE_HEIGHT)
    flowable.drawOn(canvas, MARGIN, y)
