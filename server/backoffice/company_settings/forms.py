from datetime import date, timedelta
from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from accounts.models import Company
from backoffice.common_fields import WEEKDAY_CHOICES, TimeZoneField, TypedDecimalField
from backoffice.errors import describe_error
from backoffice.forms import OfficeForm
from backoffice.templatetags.office import format_full_date

SELECTABLE_WEEK_COUNT = 53


class CompanyForm(OfficeForm):
    name = forms.CharField(label=_("Company name"), max_length=120)
    time_zone = TimeZoneField(label=_("Time zone"))
    week_start_day = forms.TypedChoiceField(
        label=_("Workweek starts on"),
        help_text=_("The zone and this day apply to past weeks too. Both are fixed after the first payroll export."),
        choices=WEEKDAY_CHOICES,
        coerce=int,
    )
    late_grace_min = forms.IntegerField(
        label=_("Grace minutes"),
        help_text=_("How long after the shift start a clock-in is still on time. It never changes paid time."),
        min_value=0,
        max_value=120,
    )

    def __init__(self, *args: Any, company: Company) -> None:
        super().__init__(*args, initial=forms.model_to_dict(company))
        if company.calendar_locked_at is not None:
            for name in ["time_zone", "week_start_day"]:
                self.fields[name].disabled = True
                self.fields[name].help_text = describe_error("calendar_locked")


class OvertimeRuleForm(OfficeForm):
    weekly_ot_hours = TypedDecimalField(label=_("Weekly overtime after"), min_value=1, max_value=168)
    daily_ot_hours = TypedDecimalField(label=_("Daily overtime after"), min_value=1, max_value=24, required=False)
    daily_double_time_hours = TypedDecimalField(label=_("Double time after"), min_value=1, max_value=24, required=False)
    seventh_day_rule = forms.BooleanField(
        label=_("Seventh-day rule"),
        help_text=_("The seventh day worked in a week is overtime for 8 hours, then double time."),
        required=False,
    )

    def __init__(self, *args: Any, company: Company, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        current_week_start = company.get_current_week_start()
        week_starts = [current_week_start + timedelta(weeks=offset) for offset in range(SELECTABLE_WEEK_COUNT)]
        self.fields["effective_from"] = forms.TypedChoiceField(
            label=_("First week"),
            help_text=_("Earlier weeks keep their rules."),
            choices=[(day.isoformat(), _("Week of %(date)s") % {"date": format_full_date(day)}) for day in week_starts],
            coerce=date.fromisoformat,
        )
