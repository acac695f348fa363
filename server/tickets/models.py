import json
from decimal import Decimal
from hashlib import sha256
from typing import Any, Self

import pgtrigger
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils.translation import pgettext_lazy

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from common.models import BaseModel
from common.text import MAX_REASON_LENGTH
from projects.models import Project
from tickets.money import calculate_amount_cents

MAX_DESCRIPTION_LENGTH = 2000
MAX_NAME_LENGTH = 200
MAX_LINE_COUNT = 200
MAX_PHOTO_COUNT = 20
MAX_UNIT_COST_CENTS = 100_000_000

LOCKED_STATUSES = ("signed", "approved", "rejected")
CANCELED_STATUSES = ("rejected", "voided")


def calculate_snapshot_sha256(snapshot: dict[str, Any]) -> str:
    """Hash `snapshot` as UTF-8 JSON with sorted keys and no whitespace."""
    return sha256(json.dumps(snapshot, sort_keys=True, separators=(",", ":"), ensure_ascii=False).encode()).hexdigest()


class RateClassQuerySet(CompanyQuerySet["RateClass"]):
    def filter_by_user_access(self, user: User) -> Self:
        return super().filter_by_user_access(user) if user.has_role(Role.PM) else self.none()


class RateClass(BaseModel):
    """What a customer is billed for an hour of one kind of labor. It is unrelated to a worker's pay rate."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="rate_classes")
    name = models.CharField(max_length=60)
    # Null until the office sets a price.
    hourly_rate_cents = models.PositiveIntegerField(null=True, blank=True)
    is_active = models.BooleanField(default=True)

    objects = RateClassQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint("company", Lower("name"), name="unique_rate_class_per_company")]


class TicketQuerySet(CompanyQuerySet["Ticket"]):
    def filter_by_user_access(self, user: User) -> Self:
        tickets = super().filter_by_user_access(user)
        if not user.has_role(Role.PM):
            tickets = tickets.filter(project__assigned_users=user)
        return tickets if user.has_role(Role.FOREMAN) else tickets.filter(status=Ticket.Status.DRAFT)

    def select_details(self) -> Self:
        return self.select_related("project", "author", "decided_by", "signature", "pricing").prefetch_related("lines")


class Ticket(BaseModel):
    class Status(models.TextChoices):
        DRAFT = "draft", pgettext_lazy("ticket status", "Draft")
        SUBMITTED = "submitted", pgettext_lazy("ticket status", "Submitted")
        SIGNED = "signed", pgettext_lazy("ticket status", "Signed")
        APPROVED = "approved", pgettext_lazy("ticket status", "Approved")
        REJECTED = "rejected", pgettext_lazy("ticket status", "Rejected")
        # Canceled before signing. It stays listed, so that every number is accounted for.
        VOIDED = "voided", pgettext_lazy("ticket status", "Voided")

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="tickets", db_index=False)
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="tickets", db_index=False)
    number = models.PositiveIntegerField()
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    # The ticket that this one copies, or whose unsigned lines it collects.
    source_ticket = models.ForeignKey(
        "self", null=True, blank=True, on_delete=models.PROTECT, related_name="derived_tickets"
    )
    date = models.DateField()
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    # A column rather than a join table, so that the trigger below freezes it with the rest.
    photo_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    # Materials and equipment. Labor and markups are in `pricing`.
    total_cents = models.PositiveBigIntegerField(default=0)

    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT)
    updated_at = models.DateTimeField(auto_now=True)
    decided_at = models.DateTimeField(null=True, blank=True)
    decided_by = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    rejection_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)

    objects = TicketQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_ticket_number_per_project", fields=["project", "number"])]
        indexes = [
            models.Index(name="tickets_by_company", fields=["company", "-created_at"]),
            models.Index(name="tickets_by_update", fields=["company", "-updated_at"]),
            models.Index(name="tickets_by_project_date", fields=["project", "date"]),
        ]
        triggers = [
            pgtrigger.Protect(name="no_delete", operation=pgtrigger.Delete),
            pgtrigger.ReadOnly(name="fixed_identity", fields=["company", "project", "number", "author"]),
            pgtrigger.Protect(
                name="signed_content",
                operation=pgtrigger.Update,
                condition=pgtrigger.Condition("""
                    OLD.status = 'signed' AND (
                        NEW.status IN ('draft', 'submitted')
                        OR (NEW.date, NEW.description, NEW.photo_ids, NEW.total_cents)
                        <> (OLD.date, OLD.description, OLD.photo_ids, OLD.total_cents)
                    )
                """),
            ),
            pgtrigger.Protect(
                name="final_decision",
                operation=pgtrigger.Update,
                condition=pgtrigger.Q(old__status__in=["approved", "rejected"]),
            ),
        ]

    @property
    def is_locked(self) -> bool:
        return self.status in LOCKED_STATUSES

    @property
    def labor_lines(self) -> list["TicketLine"]:
        return self._list_lines(TicketLine.Kind.LABOR)

    @property
    def material_lines(self) -> list["TicketLine"]:
        return self._list_lines(TicketLine.Kind.MATERIAL)

    @property
    def equipment_lines(self) -> list["TicketLine"]:
        return self._list_lines(TicketLine.Kind.EQUIPMENT)

    @property
    def labor_hours(self) -> Decimal:
        return sum((line.quantity for line in self.labor_lines), Decimal(0))

    def _list_lines(self, kind: str) -> list["TicketLine"]:
        return [line for line in self.lines.all() if line.kind == kind]


class TicketLine(BaseModel):
    class Kind(models.TextChoices):
        LABOR = "labor"
        MATERIAL = "material"
        EQUIPMENT = "equipment"

    ticket = models.ForeignKey(Ticket, on_delete=models.PROTECT, related_name="lines")
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    kind = models.CharField(max_length=10, choices=Kind)
    # The item, or the worker's name when the line was written.
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # Hours, for labor and equipment.
    quantity = models.DecimalField(max_digits=8, decimal_places=3)
    unit = models.CharField(max_length=20, blank=True)
    # 0 for labor, which is priced at approval.
    unit_cost_cents = models.PositiveIntegerField(default=0)

    worker = models.ForeignKey(User, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False)
    trade = models.CharField(max_length=60, blank=True)
    rate_class_name = models.CharField(max_length=60, blank=True)

    class Meta:
        ordering = ["created_at", "id"]
        constraints = [models.CheckConstraint(name="ticket_line_quantity_positive", condition=models.Q(quantity__gt=0))]
        triggers = [
            pgtrigger.Trigger(
                name="signed_lines",
                when=pgtrigger.Before,
                operation=pgtrigger.Insert | pgtrigger.Update | pgtrigger.Delete,
                func=f"""
                    IF EXISTS (
                        SELECT FROM tickets_ticket
                        WHERE id IN (OLD.ticket_id, NEW.ticket_id) AND status IN {LOCKED_STATUSES}
                    ) THEN
                        RAISE EXCEPTION 'pgtrigger: Cannot change the lines of a signed ticket';
                    END IF;
                    RETURN COALESCE(NEW, OLD);
                """,
            )
        ]

    @property
    def amount_cents(self) -> int:
        return calculate_amount_cents(self.quantity, self.unit_cost_cents)


class TicketSignature(BaseModel):
    ticket = models.OneToOneField(Ticket, on_delete=models.PROTECT, related_name="signature")
    collected_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    signer_name = models.CharField(max_length=120)
    signer_email = models.EmailField(blank=True)
    signed_at = models.DateTimeField()
    # The sentence that the pad displayed.
    statement = models.CharField(max_length=500)
    # Each stroke is a list of [x, y] points on the pad.
    strokes = models.JSONField()
    # What the signer saw, and the name, time, statement and strokes above.
    snapshot = models.JSONField()
    snapshot_sha256 = models.CharField(max_length=64)

    class Meta:
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]


class TicketPricing(BaseModel):
    """The amounts of an approved ticket. An unsaved instance is a preview."""

    ticket = models.OneToOneField(Ticket, on_delete=models.PROTECT, related_name="pricing")
    # By line id: {"rate_class_id", "rate_class_name", "hourly_rate_cents"}.
    labor_rates = models.JSONField(default=dict)
    labor_cents = models.PositiveBigIntegerField()
    material_cents = models.PositiveBigIntegerField()
    equipment_cents = models.PositiveBigIntegerField()
    labor_markup_percent = models.DecimalField(max_digits=5, decimal_places=2)
    material_markup_percent = models.DecimalField(max_digits=5, decimal_places=2)
    equipment_markup_percent = models.DecimalField(max_digits=5, decimal_places=2)
    labor_markup_cents = models.PositiveBigIntegerField()
    material_markup_cents = models.PositiveBigIntegerField()
    equipment_markup_cents = models.PositiveBigIntegerField()
    grand_total_cents = models.PositiveBigIntegerField()

    class Meta:
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]


class TicketEmail(BaseModel):
    """One copy of a ticket's PDF, sent or waiting to be sent."""

    ticket = models.ForeignKey(Ticket, on_delete=models.PROTECT, related_name="emails")
    sender = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    email = models.EmailField()
    sent_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(name="unsent_ticket_emails", fields=["created_at"], condition=models.Q(sent_at=None))]
