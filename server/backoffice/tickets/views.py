from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.responses import complete_action
from backoffice.tickets.forms import PricingForm, RejectionForm, TicketEmailForm, TicketFilterForm
from common.pdf import create_pdf_response
from photos.services.records import get_project_photos
from tickets.models import Ticket
from tickets.services import clocked_time, documents, pricing


@office_view
def list_tickets(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    filter_form = TicketFilterForm(request.GET, actor=actor)
    tickets = filter_form.filter_tickets(actor)
    # With joins, PostgreSQL would join every ticket before it sorts them.
    page = get_page(request, tickets.prefetch_related("project", "pricing", "lines"))
    context = {
        "filter_form": filter_form,
        "page": page,
        "priced_tickets": pricing.price_tickets(actor=actor, tickets=page),
        "signed_total": pricing.sum_signed_tickets(actor=actor, tickets=tickets),
    }
    return render(request, "tickets/index.html", context)


@office_view
def show_ticket(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    actor, ticket = get_actor(request), _get_ticket(request, ticket_id)
    priced_ticket = pricing.price_tickets(actor=actor, tickets=[ticket])[ticket]
    context = {
        "ticket": ticket,
        "priced_ticket": priced_ticket,
        "labor_rows": _list_labor_rows(ticket, priced_ticket),
        "photos": get_project_photos(project=ticket.project, photo_ids=ticket.photo_ids),
        "sent_emails": ticket.emails.exclude(sent_at=None).order_by("-sent_at"),
    }
    return render(request, "tickets/detail.html", context)


@office_view
def approve_ticket(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    context = _build_pricing_context(request, ticket_id)
    form = context["form"]
    if form.is_valid():
        with form.capture_service_errors():
            pricing.approve_ticket(
                actor=get_actor(request),
                ticket_id=ticket_id,
                expected_grand_total_cents=form.cleaned_data["expected_grand_total_cents"],
                **form.get_pricing_options(),
            )
            return complete_action(request, _("Ticket approved"))
    return render(request, "tickets/approval_dialog.html", {**context, "ticket": _get_ticket(request, ticket_id)})


@office_view
def preview_totals(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    return render(request, "tickets/parts/pricing_preview.html", _build_pricing_context(request, ticket_id))


@office_view
def reject_ticket(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    ticket = _get_ticket(request, ticket_id)
    form = RejectionForm(request.POST or None)
    if form.is_valid():
        with form.capture_service_errors():
            pricing.reject_ticket(actor=get_actor(request), ticket_id=ticket_id, **form.cleaned_data)
            return complete_action(request, _("Ticket rejected"))
    return render(request, "tickets/rejection_dialog.html", {"form": form, "ticket": ticket})


@office_view
def email_pdf(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    ticket = _get_ticket(request, ticket_id)
    form = TicketEmailForm(request.POST or None, initial={"email": ticket.project.customer_email})
    if form.is_valid():
        with form.capture_service_errors():
            documents.email_ticket_pdf(actor=get_actor(request), ticket_id=ticket_id, **form.cleaned_data)
            return complete_action(request, _("PDF sent to %(email)s") % form.cleaned_data)
    return render(request, "tickets/email_dialog.html", {"form": form, "ticket": ticket})


@office_view
def download_pdf(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    return create_pdf_response(documents.render_ticket_pdf(actor=get_actor(request), ticket_id=ticket_id))


@office_view
def download_signature(request: HttpRequest, ticket_id: UUID) -> HttpResponse:
    svg = documents.render_ticket_signature(actor=get_actor(request), ticket_id=ticket_id)
    return HttpResponse(svg, content_type="image/svg+xml")


def _get_ticket(request: HttpRequest, ticket_id: UUID) -> Ticket:
    return Ticket.objects.select_details().get_for_user(get_actor(request), ticket_id)


def _list_labor_rows(ticket: Ticket, priced_ticket: pricing.PricedTicket) -> list[dict[str, Any]]:
    times = clocked_time.list_ticket_clocked_time(ticket)
    times_by_user_id: dict[UUID | None, clocked_time.ClockedTime] = {time.user.id: time for time in times}
    covered_line_ids = clocked_time.get_covered_line_ids(ticket)
    return [
        {
            "labor": labor,
            "clocked_time": times_by_user_id.get(labor.line.worker_id),
            "is_covered": labor.line.id in covered_line_ids,
        }
        for labor in priced_ticket.labor
    ]


def _build_pricing_context(request: HttpRequest, ticket_id: UUID) -> dict[str, Any]:
    """Return the pricing form and the amounts for its values, which are `None` while a value is invalid."""
    actor = get_actor(request)
    default_pricing = pricing.preview_pricing(actor=actor, ticket_id=ticket_id)
    form = PricingForm(request.POST or None, actor=actor, default_pricing=default_pricing)
    if not form.is_valid():
        return {"form": form, "priced_ticket": None if form.is_bound else default_pricing}
    priced_ticket = pricing.preview_pricing(actor=actor, ticket_id=ticket_id, **form.get_pricing_options())
    return {"form": form, "priced_ticket": priced_ticket}
