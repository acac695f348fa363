from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(operations):
    """Start every function at once, each on its own database connection, and return their results in order."""
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
