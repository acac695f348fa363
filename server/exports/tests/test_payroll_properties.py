"""Random edits, approvals and exports over four weeks, the last of which has a daylight saving change."""

import random
from collections import Counter
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from common.errors import ConflictError
from exports.tests.helpers import correct_shift, export_week, get_day, read_rows, run_export
from projects.tests.factories import ProjectFactory
from timekeeping.classification import iterate_classified_minutes
from timekeeping.models import TimeEntry
from timekeeping.services.approval import approve_entries
from timekeeping.services.corrections import add_entry, void_entry
from timekeeping.tests.helpers import parse_local_time

DAY_COUNT = 28
HOUR_COLUMNS = ["Regular hours", "Overtime hours", "Double time hours"]


class Simulation:
    def __init__(self, seed, admin, workers, projects):
        self.generator = random.Random(seed)
        self.admin, self.workers, self.projects = admin, workers, projects
        self.exports = []

    def list_entries(self):
        return list(TimeEntry.objects.filter_counted().order_by("in_at", "user__last_name"))

    def add_random_entry(self):
        day = get_day(self.generator.randrange(DAY_COUNT - 1))
        in_at = parse_local_time(self.generator.choice(["06:00", "13:07", "21:30"]), day)
        add_entry(
            actor=self.admin,
            user_id=self.generator.choice(self.workers).id,
            project_id=self.generator.choice(self.projects).id,
            in_at=in_at,
            out_at=in_at + timedelta(minutes=self.generator.randint(1, 900)),
            edit_reason="Missed punch",
        )

    def edit_random_entry(self):
        entry = self.generator.choice(self.list_entries())
        day_index = (entry.in_at - parse_local_time("00:00")).days
        new_day_index = self.generator.choice([day_index, self.generator.randrange(DAY_COUNT - 1)])
        correct_shift(
            self.admin,
            entry,
            minutes=self.generator.randint(1, 900),
            day_offset=new_day_index - day_index,
            project=self.generator.choice(self.projects),
            is_approved=False,
        )

    def void_random_entry(self):
        entry = self.generator.choice(self.list_entries())
        void_entry(actor=self.admin, entry_id=entry.id, version=entry.version, edit_reason="Duplicate")

    def approve_random_entries(self, probability=0.9):
        ids = [entry.id for entry in self.list_entries() if self.generator.random() < probability]
        approve_entries(actor=self.admin, ids=ids)

    def export_random_period(self):
        first_day_index = self.generator.randrange(DAY_COUNT)
        last_day_index = min(first_day_index + self.generator.randrange(14), DAY_COUNT - 1)
        self.exports.append(run_export(self.admin, first_day_index, last_day_index))

    def run_steps(self):
        weights = {
            self.add_random_entry: 3,
            self.edit_random_entry: 3,
            self.void_random_entry: 1,
            self.approve_random_entries: 4,
            self.export_random_period: 3,
        }
        for step in [self.add_random_entry] * 15 + self.generator.choices(list(weights), weights.values(), k=40):
            # A random entry can overlap another.
            with suppress(ConflictError):
                step()


def sum_file_minutes(exports):
    minutes = Counter()
    for export in exports:
        for row in read_rows(export):
            for column in HOUR_COLUMNS:
                minutes[row["Last name"], row["Week start"], column] += round(Decimal(row[column]) * 60)
    return minutes


def sum_approved_minutes(company, first_day):
    last_names = dict(company.users.values_list("id", "last_name"))
    minutes = Counter()
    for worked in iterate_classified_minutes(company=company, start_date=first_day, end_date=get_day(DAY_COUNT)):
        class_minutes = (worked.regular_minutes, worked.overtime_minutes, worked.double_time_minutes)
        for column, value in zip(HOUR_COLUMNS, class_minutes, strict=True):
            minutes[last_names[worked.user_id], str(worked.week_start), column] += value
    return minutes


@pytest.mark.parametrize("seed", range(20))
def test_exported_minutes_sum_to_approved_minutes(admin, company, worker, foreman, project, time_machine, seed):
    # What a file covers depends on the order of the build times.
    time_machine.move_to(timezone.now(), tick=True)
    company.overtime_rules.update(weekly_ot_hours=16, daily_ot_hours=8, daily_double_time_hours=12)
    simulation = Simulation(seed, admin, [worker, foreman], [project, ProjectFactory(company=company)])

    simulation.run_steps()
    simulation.approve_random_entries(probability=1)
    # The fifth week has no entries, so its export has to find every earlier difference by itself.
    exports = [*simulation.exports, export_week(admin, 4)]

    expected_minutes = sum_approved_minutes(company, min(export.period_start for export in exports))
    assert expected_minutes.total() > 0
    assert sum_file_minutes(exports) == expected_minutes
