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


def normalize_name(worker: Worker) -> str:
    return " ".join(anyascii(worker.full_name).lower().split())


def _reject_workers(workers: list[Worker], code: ErrorCode) -> None:
    if workers:
        raise ExportError(code, names=sorted({worker.full_name for worker in workers}))
