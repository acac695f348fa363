from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

import pgbulk
from django.db import IntegrityError, connection, models, transaction
from psycopg.errors import UniqueViolation

from common.errors import ConflictError


def acquire_advisory_lock(name: str) -> None:
    """Serialize transactions that have no row to lock. PostgreSQL releases the lock when the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])


def count_connection_borrowers() -> int:
    """Return how many threads of this process hold or wait for a pooled connection. Runs no SQL."""
    stats = connection.pool.get_stats()  # type: ignore[attr-defined]
    return stats["pool_size"] - stats["pool_available"] + stats["requests_waiting"]


def release_connection() -> None:
    """Return this thread's connection to the pool, unless a transaction needs it. The next query borrows another."""
    if not connection.in_atomic_block:
        connection.close()


def save_changes(record: models.Model, changes: Mapping[str, object]) -> None:
    """Write only the columns in `changes`, so that a concurrent update of another column is kept."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    record.save(update_fields=list(changes))


def copy_records(records: Sequence[models.Model]) -> None:
    """Insert `records` of one model with COPY. For JSON columns, `bulk_create` takes three times the CPU time."""
    if records:
        # Callers handle Django's exception classes, and COPY would raise psycopg's.
        with connection.wrap_database_errors:
            pgbulk.copy(type(records[0]), records)


@contextmanager
def convert_unique_violation(*, constraint_name: str, field: str, code: str) -> Iterator[None]:
    """Raise `ConflictError` on the input `field` when the block violates the unique constraint `constraint_name`."""
    try:
        with transaction.atomic():
            yield
    except IntegrityError as error:
        cause = error.__cause__
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == constraint_name:
            raise ConflictError(code, f"{field} violates {constraint_name}", {field: code}) from error
        raise
