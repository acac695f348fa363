"""Shared parts and formats. Settings list this module as a built-in, so templates need no `load`."""

from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from django import template
from django.core.paginator import Page
from django.template import RequestContext
from django.urls import reverse
from django.utils import dateformat, timezone
from django.utils.html import format_html, format_html_join
from django.utils.safestring import SafeString
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from accounts.authentication import get_actor
from accounts.models import User
from backoffice.navigation import NAVIGATION_GROUPS
from common.formatting import format_duration, format_hours, format_money, format_quantity
from timekeeping.classification import MinuteTotals

register = template.Library()
register.filter("duration", format_duration)
register.filter("hours", format_hours)
register.filter("money", format_money)
register.filter("quantity", format_quantity)


@register.simple_block_tag(name="capture")
def capture_content(content: SafeString) -> SafeString:
    """With `as`, store the rendered content in a variable, because a template can output a block only once."""
    return content


@register.simple_tag(name="icon")
def render_icon(name: str) -> SafeString:
    """Render the Font Awesome solid icon `name`."""
    return format_html('<i class="fa-solid fa-{}" aria-hidden="true"></i>', name)


@register.simple_tag(name="icon_tile")
def render_icon_tile(name: str, tone: str = "primary") -> SafeString:
    return format_html('<span class="icon-tile tone-{}">{}</span>', tone, render_icon(name))


@register.simple_tag(name="chip")
def render_chip(label: str, tone: str = "neutral", icon: str = "") -> SafeString:
    return format_html('<span class="chip tone-{}">{}{}</span>', tone, render_icon(icon) if icon else "", label)


@register.simple_tag(name="dialog_attributes")
def render_dialog_attributes(url: str) -> SafeString:
    return format_html('type="button" aria-haspopup="dialog" hx-get="{}" hx-target="#dialog"', url)


@register.simple_tag(name="filter_attributes", takes_context=True)
def render_filter_attributes(context: RequestContext) -> SafeString:
    """Make a GET form replace the element `#results` and the address as its fields change."""
    return format_html(
        'role="search" hx-get="{}" hx-trigger="input delay:250ms, submit" hx-target="#results" hx-select="#results" '
        'hx-swap="outerHTML" hx-replace-url="true" hx-sync="this:replace"',
        context.request.path,
    )


@register.simple_tag(name="time_card_url")
def build_time_card_url(user_id: UUID, day: date) -> str:
    return reverse("timesheets:time_card", args=[user_id], query={"week": day})


@register.simple_tag(name="pay_class_cells")
def render_pay_class_cells(totals: MinuteTotals, is_decimal: bool = False, has_double_time: bool = True) -> SafeString:
    """Render the table cells of the regular, overtime, double-time and total minutes."""
    format_minutes = format_hours if is_decimal else format_duration
    columns = [
        ("", totals.regular_minutes),
        ("text-warning", totals.overtime_minutes),
        *([("text-danger", totals.double_time_minutes)] if has_double_time else []),
        ("total", totals.worked_minutes),
    ]
    cells = [(name, format_minutes(minutes)) if minutes else ("muted", "\N{EN DASH}") for name, minutes in columns]
    return format_html_join("\n", '<td class="numeric {}">{}</td>', cells)


@register.inclusion_tag("office/parts/stat_tile.html", name="stat_tile")
def render_stat_tile(value: object, label: str, tone: str = "", url: str = "", note: str = "") -> dict[str, Any]:
    return {"value": value, "label": label, "tone": tone, "url": url, "note": note}


@register.inclusion_tag("office/parts/empty_state.html", name="empty_state")
def render_empty_state(icon: str, title: str, text: str = "", url: str = "", action: str = "") -> dict[str, Any]:
    return {"icon": icon, "title": title, "text": text, "url": url, "action": action}


@register.inclusion_tag("office/parts/person.html", name="person")
def render_person(person: User, url: str = "", detail: str | None = None) -> dict[str, Any]:
    return {"person": person, "url": url, "detail": person.trade if detail is None else detail}


@register.inclusion_tag("office/parts/pagination.html", name="pagination", takes_context=True)
def render_pagination(context: RequestContext, page: Page) -> dict[str, Any]:
    return {"page": page, "query": context.request.GET}


@register.inclusion_tag("office/parts/navigation.html", name="navigation", takes_context=True)
def render_navigation(context: RequestContext) -> dict[str, Any]:
    actor = get_actor(context.request)
    groups = [
        (label, [item for item in items if actor.has_role(item.minimum_role)]) for label, items in NAVIGATION_GROUPS
    ]
    return {"groups": groups, "resolver_match": context.request.resolver_match}


@register.filter(name="initials")
def format_initials(person: User) -> str:
    return f"{person.first_name[:1]}{person.last_name[:1]}".upper()


@register.filter(name="clock_time")
def format_clock_time(value: datetime | time) -> str:
    return _format_locally(value, "g:i\N{NO-BREAK SPACE}A")


@register.filter(name="month_day")
def format_month_day(value: date) -> str:
    return _format_locally(value, pgettext("date format", "M j"))


@register.filter(name="weekday_date")
def format_weekday_date(value: date) -> str:
    return _format_locally(value, pgettext("date format", "D, M j"))


@register.filter(name="full_date")
def format_full_date(value: date) -> str:
    return _format_locally(value, pgettext("date format", "M j, Y"))


@register.filter(name="long_date")
def format_long_date(value: date) -> str:
    return _format_locally(value, pgettext("date format", "l, F j"))


@register.filter(name="date_time")
def format_date_time(value: datetime) -> str:
    return f"{format_full_date(value)}, {format_clock_time(value)}"


@register.filter(name="zone_name")
def format_zone_name(time_zone: str) -> str:
    """Return the US name of an IANA zone, or else a name from its city."""
    names = {
        "America/New_York": _("Eastern Time"),
        "America/Chicago": _("Central Time"),
        "America/Denver": _("Mountain Time"),
        "America/Los_Angeles": _("Pacific Time"),
    }
    return names.get(time_zone) or _("%(city)s time") % {"city": time_zone.rpartition("/")[2].replace("_", " ")}


def _format_locally(value: date | time, format_string: str) -> str:
    return dateformat.format(timezone.localtime(value) if isinstance(value, datetime) else value, format_string)
