from io import BytesIO

from pypdf import PdfReader


def read_pages(content):
    return PdfReader(BytesIO(content)).pages


def read_page_texts(content):
    """Return each page's text with its whitespace collapsed, so that assertions do not depend on line wrapping."""
    return [" ".join(page.extract_text().split()) for page in read_pages(content)]


def read_text(content):
    return " ".join(read_page_texts(content))
