from typing import Any

from django import forms
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from accounts.models import User, UserQuerySet
from accounts.roles import Role
from backoffice.forms import FilterForm, ProjectField, SearchField
from backoffice.people.labels import ROLE_LABELS

IS_ACTIVE = Q(deactivated_at=None)
CONDITIONS_BY_STATUS = {
    "": IS_ACTIVE,
    "not_signed_in": IS_ACTIVE & Q(last_login=None),
    "no_email": IS_ACTIVE & Q(email=None),
    "no_face": IS_ACTIVE & Q(face_profile=None),
    "duplicate_face": IS_ACTIVE & Q(face_profile__duplicate_of__isnull=False),
    "no_pay_rate": IS_ACTIVE & Q(pay_rates=None),
    "deactivated": ~IS_ACTIVE,
}
STATUS_LABELS = {
    "": _("Everyone active"),
    "not_signed_in": _("Not signed in yet"),
    "no_email": _("No email"),
    "no_face": _("Face not set up"),
    "duplicate_face": _("Duplicate face"),
    "no_pay_rate": _("No pay rate"),
    "deactivated": _("Deactivated"),
}
ADMIN_STATUSES = {"duplicate_face", "no_pay_rate"}


class PeopleFilterForm(FilterForm):
    search = SearchField(_("Search people"))
    status = forms.ChoiceField(label=_("Status"))
    role = forms.ChoiceField(label=_("Role"), choices={"": _("All roles"), **ROLE_LABELS})
    project = ProjectField(label=_("Project"), empty_label=_("All projects"))

    def __init__(self, *args: Any, actor: User, **kwargs: Any) -> None:
        super().__init__(*args, actor=actor, **kwargs)
        self.actor = actor
        hidden_statuses = set() if actor.has_role(Role.ADMIN) else ADMIN_STATUSES
        status_field: Any = self.fields["status"]
        status_field.choices = {value: label for value, label in STATUS_LABELS.items() if value not in hidden_statuses}

    def filter_people(self, people: UserQuerySet) -> UserQuerySet:
        values = self.get_values()
        people = people.filter_by_search(self.actor, values["search"] or "")
        if values["role"]:
            people = people.filter(role=values["role"])
        if values["project"]:
            people = people.filter(assigned_projects=values["project"])
        return people.filter(CONDITIONS_BY_STATUS[values["status"] or ""])
