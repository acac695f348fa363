import html
import json
import re


def get_text(response):
    """Return the response's text without tags, with single spaces between words."""
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def get_toast(response):
    """Return the message of `complete_action` in a response to htmx."""
    return json.loads(response["HX-Trigger"])["office:saved"]["message"]
