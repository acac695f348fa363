from dataclasses import dataclass, field
from html.parser import HTMLParser
from urllib.parse import parse_qsl, urlsplit

from security_tests.records import TODAY

EXAMPLES_BY_INPUT_TYPE = {"date": TODAY, "time": "16:00", "number": "1", "decimal": "1", "email": "new@example.com"}


@dataclass
class PageForm:
    method: str
    url: str
    values: dict = field(default_factory=dict)
    # A valid value for each field that a browser would leave empty.
    optional_values: dict = field(default_factory=dict)


class FormParser(HTMLParser):
    """Collects a page's forms, filled in as far as a browser requires. A link with a query counts as a form."""

    def __init__(self, page_url):
        super().__init__()
        self.page_url = page_url
        self.forms = []
        self.current_form = PageForm("get", page_url)
        self.select_attributes = {}
        self.is_first_option = False

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        if tag == "a":
            self._add_link(urlsplit(attributes.get("href", "")))
        elif tag == "form":
            self._add_form(attributes)
        elif tag == "select":
            self.select_attributes, self.is_first_option = attributes, True
        elif tag == "option":
            self._add_option(attributes)
        elif tag in ("input", "textarea"):
            self._add_input(attributes)

    def _add_link(self, url):
        if url.query and not url.scheme:
            self.forms.append(PageForm("get", url.path or self.page_url, dict(parse_qsl(url.query))))

    def _add_form(self, attributes):
        method = "post" if "hx-post" in attributes else attributes.get("method", "get")
        url = attributes.get(f"hx-{method}") or attributes.get("action") or self.page_url
        self.current_form = PageForm(method, url)
        self.forms.append(self.current_form)

    def _add_option(self, attributes):
        is_sent = self.is_first_option or "selected" in attributes or "required" in self.select_attributes
        self._add_value(self.select_attributes.get("name"), attributes.get("value"), is_sent)
        self.is_first_option = False

    def _add_input(self, attributes):
        if attributes.get("type") in ("checkbox", "radio"):
            is_sent = "checked" in attributes
        else:
            is_sent = bool(attributes.get("value")) or "required" in attributes
        example = EXAMPLES_BY_INPUT_TYPE.get(attributes.get("inputmode") or attributes.get("type"), "Text")
        self._add_value(attributes.get("name"), attributes.get("value") or example, is_sent)

    def _add_value(self, name, value, is_sent):
        if value and name not in (None, "csrfmiddlewaretoken"):
            (self.current_form.values if is_sent else self.current_form.optional_values)[name] = value


def read_forms(client, url):
    response = client.get(url)
    if response.status_code != 200 or not response.context:
        return []
    parser = FormParser(url)
    parser.feed(response.text)
    return [*parser.forms, PageForm("get", url, {"page": "1"})] if "page" in response.context else parser.forms
