"""Geometry of the weekly hours chart. Horizontal values are percentages, so its text keeps its size at any width."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from django.utils.translation import pgettext_lazy
from django_stubs_ext import StrOrPromise

from analytics.services.hours import WeekHours

LABEL_HEIGHT_PX = 24
MAX_BAR_HEIGHT_PX = 260
BASELINE_Y_PX = LABEL_HEIGHT_PX + MAX_BAR_HEIGHT_PX
MAX_DATE_LABEL_COUNT = 8

# From the bottom of a bar to its top.
PAY_CLASS_LABELS = {
    "regular": pgettext_lazy("pay class hours", "Regular"),
    "overtime": pgettext_lazy("pay class hours", "Overtime"),
    "double-time": pgettext_lazy("pay class hours", "Double time"),
}


@dataclass(frozen=True)
class Segment:
    pay_class: str
    y: int
    height: int


@dataclass(frozen=True)
class Column:
    week: WeekHours
    url: str
    x: str
    width: str
    segments: list[Segment]
    has_date_label: bool

    @property
    def top_y(self) -> int:
        return self.segments[-1].y if self.segments else BASELINE_Y_PX


@dataclass(frozen=True)
class WeekChart:
    columns: list[Column]
    baseline_y = BASELINE_Y_PX
    height = BASELINE_Y_PX + LABEL_HEIGHT_PX

    @property
    def legend(self) -> dict[str, StrOrPromise]:
        pay_classes = {segment.pay_class for column in self.columns for segment in column.segments}
        return {pay_class: label for pay_class, label in PAY_CLASS_LABELS.items() if pay_class in pay_classes}


def build_week_chart(weeks: Sequence[WeekHours], get_url: Callable[[WeekHours], str]) -> WeekChart:
    px_per_minute = MAX_BAR_HEIGHT_PX / max(1, *(week.worked_minutes for week in weeks))
    labeled_weeks = weeks if len(weeks) <= MAX_DATE_LABEL_COUNT else weeks[::-2]
    return WeekChart(
        [
            Column(
                week=week,
                url=get_url(week),
                x=f"{index / len(weeks):.2%}",
                width=f"{1 / len(weeks):.2%}",
                segments=_stack_segments(week, px_per_minute),
                has_date_label=week in labeled_weeks,
            )
            for index, week in enumerate(weeks)
        ]
    )


def _stack_segments(week: WeekHours, px_per_minute: float) -> list[Segment]:
    segments, y = [], BASELINE_Y_PX
    pay_class_minutes = [week.regular_minutes, week.overtime_minutes, week.double_time_minutes]
    for pay_class, minutes in zip(PAY_CLASS_LABELS, pay_class_minutes, strict=True):
        if minutes:
            height = max(1, round(minutes * px_per_minute))
            y -= height
            segments.append(Segment(pay_class, y, height))
    return segments
