"""Shares company-wide sums between requests, because every open Today page refreshes as punches arrive."""

from collections.abc import Callable
from threading import Lock
from typing import TypeVar, cast

from django.core.cache import cache

from accounts.models import Company
from common.database import release_connection

ValueT = TypeVar("ValueT")

USERS_PER_CACHED_SECOND = 100

_calculation_lock = Lock()


def get_or_calculate(company: Company, name: str, week_count: int, calculate_value: Callable[[], ValueT]) -> ValueT:
    """Cache a sum over `week_count` weeks for a time proportional to its cost. A small company's is never cached."""
    timeout_s = company.users.filter_active().count() // USERS_PER_CACHED_SECOND * week_count
    if timeout_s == 0:
        return calculate_value()

    key = f"{name}:{company.id}:{company.get_current_week_start()}:{week_count}"
    if (value := cache.get(key)) is not None:
        return value
    # Concurrent misses wait for one calculation. Holding their connections would exhaust the pool and delay punches.
    release_connection()
    with _calculation_lock:
        return cast(ValueT, cache.get_or_set(key, calculate_value, timeout_s))
