from typing import NamedTuple

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from alerts.models import AlertRule, AlertType


class AlertTypeLabel(NamedTuple):
    icon: str
    tone: str
    name: StrOrPromise
    description: StrOrPromise
    trigger: StrOrPromise
    # The last two are set only for a type that has a threshold.
    threshold_trigger: StrOrPromise = ""
    threshold_label: StrOrPromise = ""


ALERT_TYPE_LABELS: dict[str, AlertTypeLabel] = {
    AlertType.LATE_CLOCK_IN: AlertTypeLabel(
        icon="clock",
        tone="warning",
        name=_("Late clock-in"),
        description=_("Sent once a day for each person on the crew who has not clocked in on time."),
        trigger=_("When the grace period ends"),
        threshold_trigger=_("%(duration)s after the grace period"),
        threshold_label=_("Minutes to wait after the grace period"),
    ),
    AlertType.APPROACHING_OVERTIME: AlertTypeLabel(
        icon="hourglass-half",
        tone="warning",
        name=_("Near overtime"),
        description=_("Sent once a week for each person whose hours get close to the weekly overtime limit."),
        trigger=_("At the weekly limit"),
        threshold_trigger=_("%(duration)s before overtime"),
        threshold_label=_("Minutes before the weekly limit"),
    ),
    AlertType.OUTSIDE_FENCE_ATTEMPT: AlertTypeLabel(
        icon="location-dot",
        tone="danger",
        name=_("Off-site clock-in"),
        description=_("Sent when someone tries to clock in away from the site, at most once in 10 minutes."),
        trigger=_("When a try is blocked"),
    ),
    AlertType.FACE_MISMATCH: AlertTypeLabel(
        icon="user-xmark",
        tone="danger",
        name=_("Failed face check"),
        description=_("Sent when someone fails the face check 3 times. A foreman can record their time."),
        trigger=_("After 3 tries"),
    ),
    AlertType.MISSED_CLOCK_OUT: AlertTypeLabel(
        icon="moon",
        tone="primary",
        name=_("Missed clock-out"),
        description=_(
            "Sent when an entry is still open after 14 hours. The entry is closed for review even if this alert is off."
        ),
        trigger=_("After 14 h on the clock"),
    ),
}


def describe_trigger(rule: AlertRule) -> str:
    label = ALERT_TYPE_LABELS[rule.type]
    if rule.threshold_min == 0:
        return str(label.trigger)
    return label.threshold_trigger % {"duration": f"{rule.threshold_min} min"}
