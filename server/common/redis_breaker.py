"""Best-effort calls to Redis. No request may fail or stall because Redis is down."""

import logging
from collections.abc import Callable

from django.db import transaction
from pybreaker import CircuitBreaker, CircuitBreakerError

logger = logging.getLogger(__name__)

redis_breaker = CircuitBreaker(fail_max=1, reset_timeout=10)


def call_redis_on_commit(operation: Callable[[], object]) -> None:
    """Run `operation` after the current transaction commits; skip it for 10 s after any failure."""

    def call_through_breaker() -> None:
        try:
            redis_breaker.call(operation)
        except CircuitBreakerError as error:
            logger.warning("Redis operation skipped: %s", error)

    transaction.on_commit(call_through_breaker, robust=True)
