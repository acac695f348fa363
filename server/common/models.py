from uuid import uuid4

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class Heartbeat(models.Model):
    """The last time that a Celery worker ran a task from beat."""

    SINGLETON_ID = 1

    recorded_at = models.DateTimeField()
