import re
from datetime import time

from django.utils.translation import gettext

from alerts.models import Alert, AlertType
from common.formatting import convert_to_hours, format_duration, format_quantity, format_time_of_day

# Matches "38 h 05 m", "40 h" and "7:00 AM".
TIME_VALUE_PATTERN = re.compile(r"[\d:]+ (h \d\d m|h|AM|PM)\b")


def format_alert_message(alert: Alert) -> str:
    """Return the alert as one sentence of plain text in the active language."""
    values = {"name": alert.user.full_name, "project": alert.project.name if alert.project else ""}
    parameters = alert.parameters

    match AlertType(alert.type):
        case AlertType.LATE_CLOCK_IN:
            template = gettext("%(name)s did not clock in on time at %(project)s (shift start %(start)s).")
            values["start"] = format_time_of_day(time.fromisoformat(parameters["shift_start"]))
        case AlertType.APPROACHING_OVERTIME:
            if parameters["worked_minutes"] > parameters["limit_minutes"]:
                template = gettext("%(name)s is in overtime: %(worked)s of %(limit)s for the week.")
            else:
                template = gettext("%(name)s is near overtime: %(worked)s of %(limit)s for the week.")
            values["worked"] = format_duration(parameters["worked_minutes"])
            values["limit"] = f"{format_quantity(convert_to_hours(parameters['limit_minutes']))} h"
        case AlertType.OUTSIDE_FENCE_ATTEMPT:
            template = gettext("%(name)s tried to clock in %(distance)s m from %(project)s.")
            values["distance"] = str(parameters["distance_m"])
        case AlertType.FACE_MISMATCH:
            template = gettext("%(name)s failed the face check 3 times.")
        case AlertType.MISSED_CLOCK_OUT:
            template = gettext("%(name)s did not clock out at %(project)s. The entry was closed after 14 h.")
    return _prevent_time_value_wrapping(template % values)


def _prevent_time_value_wrapping(message: str) -> str:
    return TIME_VALUE_PATTERN.sub(lambda match: match[0].replace(" ", "\N{NO-BREAK SPACE}"), message)
