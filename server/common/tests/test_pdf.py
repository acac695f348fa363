import unicodedata
from io import BytesIO

import pytest
from PIL import Image

from common import pdf
from common.tests.pdf_reader import read_page_texts, read_pages, read_text

HEADER = pdf.DocumentHeader("Test Build Co", "Oak Street", "OAK", "Report 7")


def render_flowables(*flowables):
    return pdf.render_document(HEADER, flowables).content


def render_table(cells):
    return render_flowables(pdf.create_table([pdf.Column("Material")], [[cell] for cell in cells]))


@pytest.mark.parametrize("text", ["Nguyễn, Łukasz, Peña, Дмитрий", "<b>5 < 6</b> &amp; <img src='x'/> &", '5½" ≤ 6°'])
def test_text_prints_as_typed(text):
    assert text in read_text(render_flowables(pdf.create_text(text)))


def test_combining_accents_are_composed():
    assert "Nguyễn" in read_text(render_flowables(pdf.create_text(unicodedata.normalize("NFD", "Nguyễn"))))


@pytest.mark.parametrize("text", ["王建国 김민준 さくら", "✓ ⌀5 → ⚠"])
def test_character_outside_roboto_prints_in_fallback_font(text):
    assert text in read_text(render_flowables(pdf.create_text(text, is_bold=True)))


def test_character_outside_every_font_is_transliterated():
    assert "Name: smchay" in read_text(render_flowables(pdf.create_text("Name: สมชาย")))


def test_file_is_named_after_project_code_and_title():
    assert pdf.render_document(HEADER, [pdf.create_text("Wall")]).file_name == "oak-report-7.pdf"


def test_every_page_has_header_column_titles_and_number():
    page_texts = read_page_texts(render_table(["Plywood"] * 70))

    assert len(page_texts) == 3
    for page_number, text in enumerate(page_texts, start=1):
        assert text.startswith("Test Build Co Oak Street · OAK Report 7 Material")
        assert text.endswith(f"Page {page_number} of 3")


def test_row_taller_than_page_loses_no_text():
    assert read_text(render_table(["stud\n" * 200])).count("stud") == 200


def test_photo_title_taller_than_page_loses_no_text():
    content = render_flowables(*pdf.create_photo_grid([pdf.CaptionedPhoto(None, "stud\n" * 200)]))

    assert read_text(content).count("stud") == 200


def test_photo_is_downscaled():
    jpeg = BytesIO()
    Image.new("RGB", (2048, 1536)).save(jpeg, "JPEG")

    content = render_flowables(*pdf.create_photo_grid([pdf.CaptionedPhoto(jpeg.getvalue(), "Wall")]))

    assert read_pages(content)[0].images[0].image.size == (800, 600)
