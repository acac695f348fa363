"""Locks that stop another process at a known statement, so that a fault occurs at the same point in every run."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from django.db import connection, transaction

from common.tests.polling import wait_until
from system_tests.processes import TIMEOUT_S
from timekeeping.models import Punch


@contextmanager
def pause_batch(phone, items, item_index):
    """Yield the future response of a batch whose item at `item_index` has written its entry but not its punch."""
    phone.upload_items(*items[:item_index])
    with ThreadPoolExecutor(1) as executor, lock_table(Punch):
        response = executor.submit(phone.post_batch, items)
        wait_for_blocked_connections(1)
        yield response


@contextmanager
def lock_table(model):
    """Make other connections wait at their next write to the table of `model`."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {model._meta.db_table} IN SHARE MODE")
        yield


def terminate_other_connections():
    """End the other client connections to the test's own database, and wait until they are gone."""
    with connection.cursor() as cursor:
        cursor.execute(
            """
            SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()
            """,
            [TIMEOUT_S * 1000],
        )


def wait_for_blocked_connections(connection_count):
    query = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    with connection.cursor() as cursor:
        wait_until(lambda: cursor.execute(query).rowcount >= connection_count, TIMEOUT_S)
