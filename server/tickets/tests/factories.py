from datetime import date
from decimal import Decimal
from uuid import uuid4

import factory
from django.utils import timezone

from accounts.roles import Role
from accounts.tests.factories import CompanyFactory, UserFactory
from tickets.models import RateClass, Ticket
from tickets.services import drafts, pricing
from tickets.services.lines import LineInput, save_line
from tickets.services.signing import SignedContent, sign_ticket

WORK_DATE = date(2026, 10, 5)
STATEMENT = "Signing confirms the hours, materials and equipment only."
STROKES = [[[20, 80], [60, 20], [90, 90], [140, 30], [220, 70]], [[150, 10]]]


class RateClassFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RateClass
        django_get_or_create = ("company", "name")

    company = factory.SubFactory(CompanyFactory)
    name = "Carpenter"
    hourly_rate_cents = 6800


def build_labor(worker, hours="3.5", rate_class_name="Carpenter", trade="Carpenter"):
    labor_fields = {"worker_id": worker.id, "trade": trade, "rate_class_name": rate_class_name}
    return LineInput(uuid4(), "labor", worker.full_name, Decimal(hours), **labor_fields)


def build_material(name="Concrete mix", quantity="3", unit_cost_cents=1250, unit="bags"):
    return LineInput(uuid4(), "material", name, Decimal(quantity), unit, unit_cost_cents)


def build_equipment(name="Mixer", hours="2", rate_cents=4000):
    return LineInput(uuid4(), "equipment", name, Decimal(hours), unit_cost_cents=rate_cents)


def sign_as_stored(ticket, **overrides):
    ticket.refresh_from_db()
    lines = [LineInput.from_line(line) for line in ticket.lines.all()]
    content = SignedContent(ticket.date, ticket.description, lines, ticket.photo_ids, ticket.total_cents, STATEMENT)
    fields = {"content": content, "signer_name": "Dana Whitfield", "strokes": STROKES, "signed_at": timezone.now()}
    return sign_ticket(**{"actor": ticket.author, "ticket_id": ticket.id, **fields, **overrides})


def create_ticket(project, status="draft", *, lines=None, author=None, reviewer=None, **fields):
    """Take a ticket to `status` through the services. The default lines total 11750 cents and include no labor."""
    author = author or UserFactory(company=project.company, role=Role.PM)
    fields = {"date": WORK_DATE, "description": "Patch slab at stair 2", **fields}
    ticket = drafts.create_ticket(actor=author, project_id=project.id, **fields)
    for line in [build_material(), build_equipment()] if lines is None else lines:
        save_line(actor=author, ticket_id=ticket.id, line=line)

    if status == "submitted":
        drafts.submit_ticket(actor=author, ticket_id=ticket.id)
    elif status == "voided":
        drafts.void_ticket(actor=author, ticket_id=ticket.id)
    elif status != "draft":
        sign_as_stored(ticket)
    if status in ("approved", "rejected"):
        reviewer = reviewer or UserFactory(company=project.company, role=Role.PM)
    if status == "approved":
        pricing.approve_ticket(actor=reviewer, ticket_id=ticket.id)
    elif status == "rejected":
        pricing.reject_ticket(actor=reviewer, ticket_id=ticket.id, reason="Covered by the contract")
    return Ticket.objects.get(id=ticket.id)
