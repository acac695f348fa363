import operator
from datetime import date, timedelta
from functools import cached_property, reduce
from typing import Self
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from accounts.querysets import CompanyQuerySet
from accounts.roles import CREW_ROLES, ROLE_RANKS, Role
from common.errors import AccessDeniedError
from common.models import BaseModel


class Weekday(models.IntegerChoices):
    """ISO 8601 numbering, as returned by `date.isoweekday`."""

    MONDAY = 1
    TUESDAY = 2
    WEDNESDAY = 3
    THURSDAY = 4
    FRIDAY = 5
    SATURDAY = 6
    SUNDAY = 7


class Language(models.TextChoices):
    ENGLISH = "en", "English"
    SPANISH = "es", "Español"


class Company(BaseModel):
    name = models.CharField(max_length=120)
    time_zone = models.CharField(max_length=64)
    week_start_day = models.PositiveSmallIntegerField(choices=Weekday, default=Weekday.MONDAY)
    late_grace_min = models.PositiveSmallIntegerField(default=5)
    # Set by the first payroll export. From then on, `time_zone` and `week_start_day` cannot change.
    calendar_locked_at = models.DateTimeField(null=True, blank=True)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @cached_property
    def current_overtime_rule(self) -> "OvertimeRule":
        first_rule, *later_rules = self.overtime_rules.all()
        week_start = self.get_current_week_start()
        return next((rule for rule in reversed(later_rules) if rule.effective_from <= week_start), first_rule)

    def get_today(self) -> date:
        return timezone.localdate(timezone=self.zone_info)

    def get_week_start(self, day: date) -> date:
        return day - timedelta(days=(day.isoweekday() - self.week_start_day) % 7)

    def get_current_week_start(self) -> date:
        return self.get_week_start(self.get_today())


class UserQuerySet(CompanyQuerySet["User"]):
    def filter_active(self) -> "UserQuerySet":
        return self.filter(deactivated_at=None)

    def filter_crew(self) -> "UserQuerySet":
        """Keep the users who are expected to clock in."""
        return self.filter_active().filter(role__in=CREW_ROLES)

    def filter_by_search(self, user: "User", query: str) -> "UserQuerySet":
        """Keep rows where each word of `query` is in a field that `user` may read, ignoring case and accents."""
        field_names = ["first_name", "last_name", "trade"]
        if user.has_role(Role.PM):
            field_names += ["email", "employee_number"]

        users = self
        for word in query.split():
            conditions = [models.Q(**{f"{name}__unaccent__icontains": word}) for name in field_names]
            users = users.filter(reduce(operator.or_, conditions))
        return users


class User(BaseModel, AbstractBaseUser):
    # Null between a first sign-in and creating a company or being invited to one.
    company = models.ForeignKey(Company, null=True, blank=True, on_delete=models.PROTECT, related_name="users")
    email = models.EmailField(unique=True, null=True, blank=True)
    first_name = models.CharField(max_length=60, blank=True)
    last_name = models.CharField(max_length=60, blank=True)
    phone = models.CharField(max_length=30, blank=True)
    role = models.CharField(max_length=10, choices=Role, default=Role.WORKER)
    trade = models.CharField(max_length=60, blank=True)
    employee_number = models.CharField(max_length=30, blank=True)
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    deactivated_at = models.DateTimeField(null=True, blank=True)
    # Set when the user deletes their account. The row stays, with the name that their time records need.
    account_deleted_at = models.DateTimeField(null=True, blank=True)
    last_sync_at = models.DateTimeField(null=True, blank=True)
    is_invitation_pending = models.BooleanField(default=False)

    objects = UserQuerySet.as_manager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [models.Index(fields=["company", "first_name", "last_name"])]
        constraints = [
            models.UniqueConstraint(
                name="unique_employee_number_per_company",
                fields=["company", "employee_number"],
                condition=~models.Q(employee_number=""),
            )
        ]

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()

    def has_role(self, minimum_role: Role) -> bool:
        return ROLE_RANKS[self.role] >= ROLE_RANKS[minimum_role]

    def get_company_id(self) -> UUID:
        if self.company_id is None:
            raise AccessDeniedError("company_required", f"user_id={self.id} belongs to no company")
        return self.company_id

    def get_company(self) -> Company:
        if self.company is None:
            raise AccessDeniedError("company_required", f"user_id={self.id} belongs to no company")
        return self.company


class EmailCode(BaseModel):
    """A 6-digit sign-in code sent to an address. Used rows stay, because they count toward the send limit."""

    email = models.EmailField()
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    used_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["email", "created_at"])]


class OfficeCode(BaseModel):
    """A 10-character sign-in code that an admin hands to a user. Using it deletes the row."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="office_code")
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()


class OvertimeRuleQuerySet(CompanyQuerySet["OvertimeRule"]):
    pass


class OvertimeRule(BaseModel):
    """Governs each week that starts on or after `effective_from`, until the next rule.

    A company's earliest rule also governs all earlier weeks.
    """

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="overtime_rules")
    effective_from = models.DateField()
    weekly_ot_hours = models.DecimalField(max_digits=5, decimal_places=2, default=40)
    daily_ot_hours = models.DecimalField(max_digits=4, decimal_places=2, null=True, blank=True)
    daily_double_time_hours = models.DecimalField(max_digits=4, decimal_places=2, null=True, blank=True)
    seventh_day_rule = models.BooleanField(default=False)

    objects = OvertimeRuleQuerySet.as_manager()

    class Meta:
        ordering = ["effective_from"]
        constraints = [
            models.UniqueConstraint(name="unique_overtime_rule_per_date", fields=["company", "effective_from"])
        ]


class PayRateQuerySet(CompanyQuerySet["PayRate"]):
    def filter_by_user_access(self, user: User) -> Self:
        return super().filter_by_user_access(user) if user.has_role(Role.ADMIN) else self.none()


class PayRate(BaseModel):
    """A user's hourly pay from `effective_from` until their next rate. The first also covers all earlier days."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="pay_rates")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="pay_rates")
    effective_from = models.DateField()
    hourly_rate_cents = models.PositiveIntegerField()

    objects = PayRateQuerySet.as_manager()

    class Meta:
        ordering = ["effective_from"]
        constraints = [models.UniqueConstraint(name="unique_pay_rate_per_date", fields=["user", "effective_from"])]
