from typing import NamedTuple

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from timekeeping.models import Flag
from timekeeping.worked_time import BreakType


class FlagLabel(NamedTuple):
    icon: str
    title: StrOrPromise
    description: StrOrPromise


FLAG_LABELS: dict[str, FlagLabel] = {
    Flag.LATE_CLOCK_IN: FlagLabel(
        "clock", _("Late clock-in"), _("The first clock-in of the day was after the shift started.")
    ),
    Flag.LATE_SYNC: FlagLabel(
        "cloud-arrow-up", _("Synced later"), _("A punch was saved with no signal and kept the time on the phone.")
    ),
    Flag.CLOCK_SKEW: FlagLabel(
        "clock-rotate-left", _("Phone clock was off"), _("The time on the phone did not agree with the real time.")
    ),
    Flag.MOCK_LOCATION: FlagLabel(
        "location-crosshairs", _("Simulated location"), _("The phone reported that an app set its position.")
    ),
    Flag.OUTSIDE_FENCE_CLOCK_OUT: FlagLabel(
        "location-dot", _("Clocked out off site"), _("The clock-out was away from the site or had no location.")
    ),
    Flag.RECORDED_BY_FOREMAN: FlagLabel(
        "user-pen", _("Recorded by a foreman"), _("A time was entered with no face check.")
    ),
    Flag.AUTO_CLOSED: FlagLabel("moon", _("No clock-out"), _("The shift was closed automatically after 14 hours.")),
    Flag.OPEN_BREAK: FlagLabel(
        "mug-hot", _("Break not ended"), _("It was ended after 30 minutes, or at the clock-out if that came first.")
    ),
    Flag.SHORT_MEAL: FlagLabel("utensils", _("Short meal"), _("An unpaid meal lasted 20 minutes or less.")),
}

BREAK_TYPE_LABELS: dict[str, StrOrPromise] = {BreakType.MEAL: _("Meal (unpaid)"), BreakType.REST: _("Rest (paid)")}
