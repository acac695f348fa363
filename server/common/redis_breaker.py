"""Best-effort calls to Redis. No request may fail or stall because Redis is down."""

from collections.abc import Callable
from contextlib import suppress

from django.db import transaction
from pybreaker import CircuitBreaker, CircuitBreakerError

redis_breaker = CircuitBreaker(fail_max=1, reset_timeout=10, throw_new_error_on_trip=False)


def call_redis_on_commit(operation: Callable[[], object]) -> None:
    """Run `operation` after the current transaction commits; skip it for 10 s after any failure.

    `CircuitBreaker.call` holds a lock, so operations run one at a time in a process. When Redis freezes, one request
    waits for the timeout and the requests behind it skip theirs.
    """

    def call_through_breaker() -> None:
        # Only skipped calls raise CircuitBreakerError. `robust=True` logs the failure that opened the breaker.
        with suppress(CircuitBreakerError):
            redis_breaker.call(operation)

    transaction.on_commit(call_through_breaker, robust=True)
