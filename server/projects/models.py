from datetime import time
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import Company, User, Weekday
from accounts.querysets import CompanyQuerySet
from accounts.roles import Role
from common.models import BaseModel

MIN_RADIUS_M = 50
MAX_RADIUS_M = 2000
MAX_NO_WORK_DATE_COUNT = 1000


def get_default_workdays() -> list[int]:
    return list(range(Weekday.MONDAY, Weekday.SATURDAY))


class ProjectQuerySet(CompanyQuerySet["Project"]):
    def filter_by_user_access(self, user: User) -> Self:
        projects = super().filter_by_user_access(user)
        return projects if user.has_role(Role.PM) else projects.filter(assigned_users=user)

    def filter_by_status(self, status: str) -> Self:
        return self.filter(closed_at__isnull=status == Project.Status.ACTIVE)


class Project(BaseModel):
    class Status(models.TextChoices):
        ACTIVE = "active"
        CLOSED = "closed"

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="projects")
    name = models.CharField(max_length=120)
    code = models.CharField(max_length=30)
    site_lat = models.FloatField()
    site_lng = models.FloatField()
    radius_m = models.PositiveSmallIntegerField(default=150)
    closed_at = models.DateTimeField(null=True, blank=True)
    assigned_users = models.ManyToManyField(User, blank=True, related_name="assigned_projects")

    shift_start = models.TimeField(default=time(7))
    time_zone = models.CharField(max_length=64)
    workdays = ArrayField(models.PositiveSmallIntegerField(choices=Weekday), default=get_default_workdays, blank=True)
    no_work_dates = ArrayField(models.DateField(), default=list, blank=True)

    customer_name = models.CharField(max_length=120, blank=True)
    customer_email = models.EmailField(blank=True)
    labor_markup_percent = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    material_markup_percent = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    equipment_markup_percent = models.DecimalField(max_digits=5, decimal_places=2, default=0)
    last_ticket_number = models.PositiveIntegerField(default=0)

    objects = ProjectQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_project_code_per_company", fields=["company", "code"]),
            models.CheckConstraint(
                name="project_radius_in_range", condition=models.Q(radius_m__range=(MIN_RADIUS_M, MAX_RADIUS_M))
            ),
        ]

    @property
    def status(self) -> "Project.Status":
        return self.Status.ACTIVE if self.closed_at is None else self.Status.CLOSED


class CostCodeQuerySet(CompanyQuerySet["CostCode"]):
    pass


class CostCode(BaseModel):
    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="cost_codes")
    code = models.CharField(max_length=30)
    name = models.CharField(max_length=120)
    is_active = models.BooleanField(default=True)

    objects = CostCodeQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(name="unique_cost_code_per_company", fields=["company", "code"])]
