from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from accounts.models import Company
from exports.labels import Labels, Worker
from exports.pay_minutes import PayMinutes, sum_minutes
from exports.periods import Period
from timekeeping.calendar import list_days
from timekeeping.classification import iterate_classified_minutes
from timekeeping.models import TimeEntry


class JobCostRow(NamedTuple):
    """The field order is the sort order."""

    day: date
    project_code: str
    project_name: str
    cost_code: str
    cost_code_name: str
    worker: Worker
    minutes: PayMinutes


def iterate_job_cost_rows(company: Company, period: Period, labels: Labels) -> Iterator[JobCostRow]:
    """Stream the approved minutes of `period`, holding one week in memory at a time."""
    for _, week_days in groupby(list_days(period.start, period.end), company.get_week_start):
        days = list(week_days)
        yield from sorted(_iterate_unsorted_rows(company, Period(days[0], days[-1]), labels))


def _iterate_unsorted_rows(company: Company, period: Period, labels: Labels) -> Iterator[JobCostRow]:
    amounts: dict[tuple[date, UUID, UUID | None, UUID], list[PayMinutes]] = defaultdict(list)
    for worked in iterate_classified_minutes(company=company, start_date=period.start, end_date=period.end):
        if worked.entry_status == TimeEntry.Status.APPROVED:
            amounts[worked.day, worked.project_id, worked.cost_code_id, worked.user_id].append(
                PayMinutes(worked.regular_minutes, worked.overtime_minutes, worked.double_time_minutes)
            )

    for (day, project_id, cost_code_id, user_id), addends in amounts.items():
        project = labels.projects[project_id]
        cost_code = labels.cost_codes[cost_code_id] if cost_code_id else None
        yield JobCostRow(
            day=day,
            project_code=project.code,
            project_name=project.name,
            cost_code=cost_code.code if cost_code else "",
            cost_code_name=cost_code.name if cost_code else "",
            worker=labels.workers[user_id],
            minutes=sum_minutes(addends),
        )
