"""What has been exported, so that nothing is exported twice."""

import pgtrigger
from django.db import models

from accounts.models import Company, User
from exports.models.exports import Export
from exports.models.integrations import Target
from exports.pay_minutes import PayMinutes
from projects.models import CostCode, Project
from tickets.models import Ticket
from timekeeping.models import TimeEntry


class SignedMinutes(models.Model):
    """Minutes that an export adds to, or subtracts from, one week of one worker."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    week_start = models.DateField()
    regular_minutes = models.SmallIntegerField()
    overtime_minutes = models.SmallIntegerField()
    double_time_minutes = models.SmallIntegerField()

    class Meta:
        abstract = True

    @property
    def minutes(self) -> PayMinutes:
        return PayMinutes(self.regular_minutes, self.overtime_minutes, self.double_time_minutes)


class LedgerLine(SignedMinutes):
    """The sum of all lines for a worker, day, project and cost code is what `target` has received for it."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+", db_index=False)
    target = models.CharField(max_length=10, choices=Target)
    export = models.ForeignKey(Export, on_delete=models.PROTECT, related_name="lines")
    day = models.DateField()
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="+", db_index=False)
    cost_code = models.ForeignKey(
        CostCode, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    is_adjustment = models.BooleanField()

    class Meta:
        indexes = [models.Index(fields=["company", "target", "day", "user"])]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]


class ManualAdjustment(SignedMinutes):
    """Negative minutes that are among the export's lines, but that its format cannot carry."""

    export = models.ForeignKey(Export, on_delete=models.PROTECT, related_name="manual_adjustments")
    # Set only for a format that has rows by day and project.
    day = models.DateField(null=True, blank=True)
    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    entered_at = models.DateTimeField(null=True, blank=True)


class BilledTicket(models.Model):
    ticket = models.OneToOneField(Ticket, on_delete=models.PROTECT, related_name="billing")
    export = models.ForeignKey(Export, on_delete=models.PROTECT, related_name="billed_tickets")

    class Meta:
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]


class ChangeMarker(models.Model):
    """States that the user's time changed in the week of `worked_at` since `target` last reconciled that week."""

    # The trigger copies the ids from a time entry, whose own constraints have checked them.
    company = models.ForeignKey(
        Company, on_delete=models.DO_NOTHING, related_name="+", db_index=False, db_constraint=False
    )
    user = models.ForeignKey(User, on_delete=models.DO_NOTHING, related_name="+", db_index=False, db_constraint=False)
    # Null in the marker of a week that an export held back.
    entry = models.ForeignKey(
        TimeEntry, null=True, on_delete=models.DO_NOTHING, related_name="+", db_index=False, db_constraint=False
    )
    target = models.CharField(max_length=10, choices=Target)
    worked_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["company", "target", "worked_at"])]


class TrackedTimeEntry(TimeEntry):
    """Declares the trigger that writes change markers, so that no way of changing an entry can omit them."""

    class Meta:
        proxy = True
        triggers = [
            pgtrigger.Trigger(
                name="insert_change_markers",
                when=pgtrigger.After,
                operation=pgtrigger.Insert | pgtrigger.Update,
                condition=pgtrigger.Q(new__out_at__isnull=False),
                func="""
                    INSERT INTO exports_changemarker (company_id, user_id, entry_id, target, worked_at)
                    SELECT DISTINCT NEW.company_id, NEW.user_id, NEW.id, target, worked_at
                    FROM unnest(ARRAY[OLD.in_at, OLD.out_at, NEW.in_at, NEW.out_at]) AS worked_at
                    CROSS JOIN unnest(ARRAY['payroll', 'pm']) AS target
                    WHERE worked_at IS NOT NULL;
                    RETURN NULL;
                """,
            )
        ]
