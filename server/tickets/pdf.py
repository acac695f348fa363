"""A ticket as the customer receives it."""

from collections.abc import Iterator
from decimal import Decimal

from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.utils.translation import pgettext
from reportlab.platypus import Flowable

from common import pdf
from common.formatting import format_money, format_quantity
from photos.pdf import load_captioned_photo
from photos.services.records import get_project_photos
from tickets.models import CANCELED_STATUSES, Ticket, TicketLine
from tickets.services.clocked_time import get_covered_line_ids
from tickets.services.pricing import PricedTicket
from tickets.strokes import render_signature_png


def lay_out_ticket_pdf(ticket: Ticket, priced_ticket: PricedTicket | None) -> pdf.PdfFile:
    """Render in the active language. Labor rates and markups appear only with `priced_ticket`."""
    header = pdf.DocumentHeader(
        company_name=ticket.company.name,
        project_name=ticket.project.name,
        project_code=ticket.project.code,
        title=_("T&M ticket %(number)d") % {"number": ticket.number},
        subtitle=date_format(ticket.date),
    )
    content = [
        _create_summary(ticket),
        *_create_text_section(_("Work done"), ticket.description),
        *_create_labor_section(ticket, priced_ticket),
        *_create_item_section(_("Materials"), ticket.material_lines),
        *_create_item_section(_("Equipment"), ticket.equipment_lines),
        _create_grand_total(priced_ticket) if priced_ticket else _create_total(ticket),
        *_create_signature_section(ticket),
        *pdf.create_photo_grid(_load_photos(ticket)),
    ]
    return pdf.render_document(header, content)


def _create_summary(ticket: Ticket) -> Flowable:
    is_canceled = ticket.status in CANCELED_STATUSES
    status_color = pdf.TextColor.DANGER if is_canceled else pdf.TextColor.DEFAULT
    fields = [
        (_("Customer"), ticket.project.customer_name),
        (_("Work date"), date_format(ticket.date)),
        (_("Written by"), ticket.author.full_name),
        (_("Status"), pdf.create_text(ticket.get_status_display(), color=status_color, is_bold=is_canceled)),
    ]
    return pdf.create_field_grid(fields, column_count=4)


def _create_text_section(title: str, text: str) -> list[Flowable]:
    return pdf.create_section(title, pdf.create_text(text)) if text else []


def _create_labor_section(ticket: Ticket, priced_ticket: PricedTicket | None) -> list[Flowable]:
    if not ticket.labor_lines:
        return []
    covered_line_ids = get_covered_line_ids(ticket)
    columns = [
        pdf.Column(_("Worker"), 1.9),
        pdf.Column(_("Time clock"), 1.6),
        pdf.Column(_("Rate class"), 1.7),
        pdf.Column(_("Hours"), 0.8, is_right_aligned=True),
    ]

    def create_row(line: TicketLine, rate_class_name: str, *amounts_cents: int | None) -> list[pdf.Cell]:
        return [
            [pdf.create_text(line.name), pdf.create_caption("" if line.trade == rate_class_name else line.trade)],
            _create_coverage_label(is_covered=line.id in covered_line_ids),
            rate_class_name,
            format_quantity(line.quantity),
            *(format_money(cents or 0) for cents in amounts_cents),
        ]

    if priced_ticket is None:
        rows = [create_row(line, line.rate_class_name or line.trade) for line in ticket.labor_lines]
    else:
        columns += _create_price_columns(_("Rate"))
        rows = [
            create_row(labor.line, labor.rate_class_name, labor.hourly_rate_cents, labor.amount_cents)
            for labor in priced_ticket.labor
        ]
    note = _(
        "Clocked on site: the worker's face-checked time inside the site boundary that day covers these hours, "
        "in addition to any on earlier tickets."
    )
    return pdf.create_section(_("Labor"), pdf.create_table(columns, rows), pdf.create_caption(f"\n{note}"))


def _create_coverage_label(*, is_covered: bool) -> Flowable:
    if is_covered:
        return pdf.create_text(_("Clocked on site"), color=pdf.TextColor.SUCCESS)
    return pdf.create_text(_("Not verified"), color=pdf.TextColor.SECONDARY)


def _create_item_section(title: str, lines: list[TicketLine]) -> list[Flowable]:
    if not lines:
        return []
    columns = [
        pdf.Column(pgettext("ticket line", "Item"), 4.5),
        pdf.Column(_("Quantity"), 1.5, is_right_aligned=True),
        *_create_price_columns(_("Unit price")),
    ]
    rows = [
        [
            line.name,
            f"{format_quantity(line.quantity)} {line.unit if line.kind == TicketLine.Kind.MATERIAL else 'h'}",
            format_money(line.unit_cost_cents),
            format_money(line.amount_cents),
        ]
        for line in lines
    ]
    return pdf.create_section(title, pdf.create_table(columns, rows))


def _create_price_columns(price_title: str) -> list[pdf.Column]:
    return [pdf.Column(title, 1.3, is_right_aligned=True) for title in (price_title, _("Amount"))]


def _create_total(ticket: Ticket) -> Flowable:
    labor_hours = [(_("Labor, priced separately"), f"{format_quantity(ticket.labor_hours)} h")]
    total = (_("Materials and equipment"), format_money(ticket.total_cents))
    return pdf.create_totals(labor_hours if ticket.labor_lines else [], total)


def _create_grand_total(priced_ticket: PricedTicket) -> Flowable:
    def format_markup_label(label: str, percent: Decimal) -> str:
        return f"{label} ({format_quantity(percent)}%)"

    pricing = priced_ticket.pricing
    subtotals = [
        (_("Labor"), pricing.labor_cents),
        (format_markup_label(_("Labor markup"), pricing.labor_markup_percent), pricing.labor_markup_cents),
        (_("Materials"), pricing.material_cents),
        (format_markup_label(_("Material markup"), pricing.material_markup_percent), pricing.material_markup_cents),
        (_("Equipment"), pricing.equipment_cents),
        (format_markup_label(_("Equipment markup"), pricing.equipment_markup_percent), pricing.equipment_markup_cents),
    ]
    rows = [(label, format_money(cents)) for label, cents in subtotals if cents]
    return pdf.create_totals(rows, (_("Grand total"), format_money(pricing.grand_total_cents)))


def _create_signature_section(ticket: Ticket) -> list[Flowable]:
    if ticket.status == Ticket.Status.VOIDED:
        return []
    title = _("Customer signature")
    if not ticket.is_locked:
        return _create_text_section(title, _("Not signed yet"))
    signature = ticket.signature
    signed_at = pdf.format_timestamp(signature.signed_at, ticket.company.zone_info)
    image = pdf.Signature(render_signature_png(signature.strokes), signature.signer_name, signed_at)
    return [
        pdf.create_signature_block(title, [image], statement=signature.statement),
        pdf.create_caption(_("SHA-256 of the signed content: %(hash)s") % {"hash": signature.snapshot_sha256}),
    ]


def _load_photos(ticket: Ticket) -> Iterator[pdf.CaptionedPhoto]:
    for photo in get_project_photos(project=ticket.project, photo_ids=ticket.photo_ids):
        yield load_captioned_photo(photo, title=photo.note, time_zone=ticket.company.zone_info)
