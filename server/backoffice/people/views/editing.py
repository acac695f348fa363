from uuid import UUID

from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from accounts.models import User
from accounts.services import pay_rates
from backoffice.decorators import admin_view, office_view
from backoffice.people.forms import AssignmentForm, InvitationForm, PayRateChangeForm, PayRateForm, PersonForm
from backoffice.responses import complete_action
from onboarding.services.people import edit_user, invite_user
from projects.services import set_user_projects


@admin_view
def invite_person(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = InvitationForm(request.POST or None, actor=actor)
    if form.is_valid():
        with form.capture_service_errors():
            person = invite_user(actor=actor, **form.get_service_arguments())
            message = _("%(name)s was added") % {"name": person.full_name}
            return complete_action(request, message, reverse("people:detail", args=[person.id]))
    return render(request, "people/person_dialog.html", {"form": form})


@admin_view
def edit_person(request: HttpRequest, user_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    person = User.objects.get_for_user(actor, user_id)
    form = PersonForm(request.POST or None, initial=model_to_dict(person, list(PersonForm.base_fields)))
    if form.is_valid():
        with form.capture_service_errors():
            edit_user(actor=actor, user_id=user_id, **form.cleaned_data)
            return complete_action(request, _("Details saved"))
    return render(request, "people/person_dialog.html", {"form": form, "person": person})


@office_view
def assign_projects(request: HttpRequest, user_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    person = User.objects.get_for_user(actor, user_id)
    # With every checkbox cleared, the POST has no data.
    form = AssignmentForm(request.POST if request.method == "POST" else None, actor=actor, person=person)
    if form.is_valid():
        with form.capture_service_errors():
            project_ids = form.get_service_arguments()["assigned_project_ids"]
            set_user_projects(actor=actor, user_id=user_id, project_ids=project_ids)
            return complete_action(request, _("Projects saved"))
    return render(request, "people/projects_dialog.html", {"form": form, "person": person})


@admin_view
def set_pay_rate(request: HttpRequest, user_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    person = User.objects.get_for_user(actor, user_id)
    form_class = PayRateChangeForm if person.pay_rates.exists() else PayRateForm
    form = form_class(request.POST or None, initial={"effective_from": actor.get_company().get_today()})
    if form.is_valid():
        with form.capture_service_errors():
            pay_rates.set_pay_rate(actor=actor, user_id=user_id, **form.cleaned_data)
            return complete_action(request, _("Pay rate saved"))
    return render(request, "people/pay_rate_dialog.html", {"form": form, "person": person})
