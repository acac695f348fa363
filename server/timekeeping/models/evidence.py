import pgtrigger
from django.db import models

from accounts.models import Company, User
from accounts.querysets import CompanyQuerySet
from common.models import BaseModel
from projects.geofence import LocationFix, calculate_distance_m
from projects.models import Project
from timekeeping.models.entries import TimeEntry
from timekeeping.models.querysets import CrewRecordQuerySet


class Evidence(BaseModel):
    """What a phone measured, and who was signed in on it."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, related_name="+", db_index=False)
    recorded_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    accuracy_m = models.FloatField(null=True, blank=True)
    is_mocked = models.BooleanField(default=False)
    # The distance and radius are stored because the site pin and radius can change later.
    distance_m = models.FloatField(null=True, blank=True)
    radius_m = models.PositiveSmallIntegerField(null=True, blank=True)
    face_score = models.FloatField(null=True, blank=True)

    class Meta:
        abstract = True

    def set_location(self, project: Project, fix: LocationFix) -> None:
        self.lat = fix.lat
        self.lng = fix.lng
        self.accuracy_m = fix.accuracy_m
        self.is_mocked = fix.is_mocked
        self.distance_m = calculate_distance_m(project, fix)
        self.radius_m = project.radius_m


class PunchQuerySet(CompanyQuerySet["Punch"]):
    def filter_by_user_access(self, user: User) -> "PunchQuerySet":
        return self.filter(entry__in=TimeEntry.objects.filter_by_user_access(user))


class Punch(Evidence):
    class Type(models.TextChoices):
        CLOCK_IN = "clock_in"
        CLOCK_OUT = "clock_out"
        BREAK_START = "break_start"
        BREAK_END = "break_end"

    class Method(models.TextChoices):
        OWN_PHONE = "own_phone"
        CREW_MODE = "crew_mode"
        FOREMAN = "foreman"
        SWITCH_JOB = "switch_job"

    entry = models.ForeignKey(TimeEntry, on_delete=models.PROTECT, related_name="punches")
    type = models.CharField(max_length=12, choices=Type)
    method = models.CharField(max_length=12, choices=Method, default=Method.OWN_PHONE)
    # The time that counts for pay: `received_at`, `device_created_at` when offline, or the time a foreman stated.
    punched_at = models.DateTimeField()
    device_created_at = models.DateTimeField()
    received_at = models.DateTimeField()
    is_offline = models.BooleanField(default=False)
    device_id = models.CharField(max_length=200)
    reason = models.TextField(blank=True)

    objects = PunchQuerySet.as_manager()

    class Meta:
        ordering = ["punched_at", "created_at"]
        indexes = [models.Index(name="punches_by_age", fields=["company", "created_at"])]
        triggers = [pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete)]


class BlockedAttemptQuerySet(CrewRecordQuerySet["BlockedAttempt"]):
    pass


class BlockedAttempt(Evidence):
    """A punch that the phone refused."""

    class Kind(models.TextChoices):
        OUTSIDE_FENCE = "outside_fence"
        FACE_MISMATCH = "face_mismatch"

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="blocked_attempts")
    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="blocked_attempts", db_index=False
    )
    kind = models.CharField(max_length=15, choices=Kind)
    attempted_at = models.DateTimeField()

    objects = BlockedAttemptQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["project", "attempted_at"])]
