from django.utils.translation import gettext_lazy as _

from backoffice.analytics.forms import SingleProjectForm
from backoffice.forms import CalendarDateField


class DailyLogForm(SingleProjectForm):
    date = CalendarDateField(label=_("Date"))
