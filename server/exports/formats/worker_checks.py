import re
from collections import Counter
from collections.abc import Callable

from anyascii import anyascii

from exports.errors import ErrorCode, ExportError
from exports.labels import Worker


def require_employee_numbers(workers: list[Worker], pattern: str, mismatch_code: ErrorCode) -> None:
    _reject_workers([worker for worker in workers if not worker.employee_number], ErrorCode.MISSING_EMPLOYEE_NUMBER)
    _reject_workers([worker for worker in workers if not re.fullmatch(pattern, worker.employee_number)], mismatch_code)


def require_distinct_keys(workers: list[Worker], get_key: Callable[[Worker], str], code: ErrorCode) -> None:
    key_counts = Counter(map(get_key, workers))
    _reject_workers([worker for worker in workers if key_counts[get_key(worker)] > 1], code)


def require_distinct_names(matched_by_name: list[Worker], all_workers: list[Worker]) -> None:
    """Compare with every active worker, because one who has no row in the file could still receive the hours."""
    name_counts = Counter(
        map(_normalize_name, {*matched_by_name, *(worker for worker in all_workers if worker.deactivated_at is None)})
    )
    duplicates = [worker for worker in matched_by_name if name_counts[_normalize_name(worker)] > 1]
    _reject_workers(duplicates, ErrorCode.DUPLICATE_NAME)


def require_both_names(workers: list[Worker]) -> None:
    _reject_workers(
        [worker for worker in workers if not (worker.first_name and worker.last_name)], ErrorCode.MISSING_NAME
    )


def _normalize_name(worker: Worker) -> str:
    return " ".join(anyascii(worker.full_name).lower().split())


def _reject_workers(workers: list[Worker], code: ErrorCode) -> None:
    if workers:
        raise ExportError(code, names=sorted({worker.full_name for worker in workers}))
