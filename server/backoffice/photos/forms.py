from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from backoffice.forms import CalendarDateField, FilterForm, PersonField, ProjectField
from photos.models import Photo, PhotoQuerySet
from timekeeping.calendar import get_day_end, get_day_start


class PhotoFilterForm(FilterForm):
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))
    category = forms.ChoiceField(label=_("Category"), choices=[("", _("All categories")), *Photo.Category.choices])
    user = PersonField(label=_("Taken by"))
    start_date = CalendarDateField(label=_("From"))
    end_date = CalendarDateField(label=_("To"))

    def clean(self) -> dict[str, Any]:
        start_date, end_date = self.cleaned_data.get("start_date"), self.cleaned_data.get("end_date")
        if start_date and end_date and end_date < start_date:
            raise forms.ValidationError(_("The end date is before the start date."))
        return self.cleaned_data

    def filter_photos(self, actor: User) -> PhotoQuerySet:
        """Return the matching photos, newest first."""
        values, zone = self.get_values(), actor.get_company().zone_info
        photos = Photo.objects.filter_by_user_access(actor).exclude_discarded()
        photos = photos.filter(**{name: values[name] for name in ["project", "category", "user"] if values[name]})
        if values["start_date"]:
            photos = photos.filter(taken_at__gte=get_day_start(zone, values["start_date"]))
        if values["end_date"]:
            photos = photos.filter(taken_at__lt=get_day_end(zone, values["end_date"]))
        return photos.select_related("project", "user").order_by("-taken_at", "-id")
