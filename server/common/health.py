"""The state of the services that the server depends on."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

from django.conf import settings
from django.db import models
from django.utils import timezone
from pybreaker import CircuitBreakerError
from redis import Redis, RedisError

from common.models import Heartbeat
from common.redis_breaker import redis_breaker

MAX_HEARTBEAT_AGE = timedelta(minutes=5)


class ServiceStatus(models.TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class Health:
    database: ServiceStatus
    redis: ServiceStatus
    beat: ServiceStatus
    beat_last_run_at: datetime | None


def check_health() -> Health:
    """Raise `OperationalError` if PostgreSQL does not answer. Punches need no other service."""
    last_run_at = Heartbeat.objects.values_list("recorded_at", flat=True).first()
    is_beat_running = last_run_at is not None and timezone.now() - last_run_at <= MAX_HEARTBEAT_AGE
    return Health(
        database=ServiceStatus.OK,
        redis=_check_redis(),
        beat=ServiceStatus.OK if is_beat_running else ServiceStatus.UNAVAILABLE,
        beat_last_run_at=last_run_at,
    )


def record_heartbeat() -> None:
    Heartbeat.objects.update_or_create(id=Heartbeat.SINGLETON_ID, defaults={"recorded_at": timezone.now()})


def _check_redis() -> ServiceStatus:
    """Every phone polls the health route, so the breaker keeps a frozen Redis from stalling each of them."""
    try:
        redis_breaker.call(_get_redis_client(settings.CELERY_BROKER_URL).ping)
    except (RedisError, CircuitBreakerError):
        return ServiceStatus.UNAVAILABLE
    return ServiceStatus.OK


@cache
def _get_redis_client(url: str) -> Redis:
    return Redis.from_url(url, **settings.REDIS_PUBLISH_TIMEOUTS)
