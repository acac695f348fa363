from contextlib import contextmanager

from django.core.cache import caches
from django.db import transaction


@contextmanager
def discard_changes():
    """Undo the block's database writes and request counts, so that many requests can share one set of records."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
    caches["rate_limits"].clear()
