from collections.abc import Iterable, Iterator
from datetime import date
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from exports.labels import Worker
from exports.pay_minutes import PayMinutes, sum_pay_minutes

get_row_key = attrgetter("user_id", "week_start", "is_adjustment")


class Line(NamedTuple):
    """The unexported minutes of one worker, day, project and cost code."""

    user_id: UUID
    week_start: date
    is_adjustment: bool
    day: date
    project_id: UUID
    cost_code_id: UUID | None
    minutes: PayMinutes


class PayrollRow(NamedTuple):
    """The unexported minutes of one worker and week."""

    worker: Worker
    week_start: date
    is_adjustment: bool
    minutes: PayMinutes
    lines: list[Line]


class NegativeAdjustment(NamedTuple):
    """Negative minutes that a format leaves out of its file."""

    worker: Worker
    week_start: date
    minutes: PayMinutes
    day: date | None = None
    project_id: UUID | None = None


def group_lines(lines: Iterable[Line], workers: dict[UUID, Worker]) -> Iterator[PayrollRow]:
    """Sum `lines` into rows, and omit those that sum to zero. Lines that share `get_row_key` must be adjacent."""
    for (user_id, week_start, is_adjustment), group in groupby(lines, get_row_key):
        row_lines = list(group)
        if any(minutes := sum_pay_minutes(line.minutes for line in row_lines)):
            yield PayrollRow(workers[user_id], week_start, is_adjustment, minutes, row_lines)
