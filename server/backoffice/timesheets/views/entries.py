from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from backoffice.decorators import office_view
from backoffice.responses import complete_action
from backoffice.timesheets.entry_forms import AddEntryForm, EditEntryForm, VoidEntryForm
from common.formatting import format_duration
from timekeeping.models import TimeEntry
from timekeeping.services import approval, corrections
from timekeeping.services.entry_queries import get_entry_with_history


@office_view
def show_entry(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    entry = get_entry_with_history(actor=get_actor(request), entry_id=entry_id)
    return render(request, "timesheets/entry.html", {"entry": entry})


@office_view
def add_entry(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    initial = {name: request.GET.get(name) for name in ("person", "project", "in_date")}
    form = AddEntryForm(request.POST or None, actor=actor, initial=initial)
    if form.is_valid():
        with form.capture_service_errors():
            user_id = form.cleaned_data["person"].id
            entry = corrections.add_entry(actor=actor, user_id=user_id, **form.get_service_arguments())
            return complete_action(request, _format_result(_("Added %(duration)s for %(name)s"), entry))
    return render(request, "timesheets/entry_dialog.html", {"form": form})


@office_view
def edit_entry(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    entry = TimeEntry.objects.select_labels().get_for_user(actor, entry_id)
    form = EditEntryForm(request.POST or None, actor=actor, entry=entry)
    if form.is_valid():
        with form.capture_service_errors():
            entry = corrections.edit_entry(
                actor=actor, entry_id=entry_id, version=form.cleaned_data["version"], **form.get_service_arguments()
            )
            return complete_action(request, _format_result(_("Saved %(duration)s for %(name)s"), entry))
    return render(request, "timesheets/entry_dialog.html", {"form": form, "entry": entry})


@office_view
def void_entry(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    entry = TimeEntry.objects.select_labels().get_for_user(actor, entry_id)
    form = VoidEntryForm(request.POST or None, initial={"version": entry.version})
    if form.is_valid():
        with form.capture_service_errors():
            corrections.void_entry(actor=actor, entry_id=entry_id, **form.cleaned_data)
            return complete_action(request, _format_result(_("Voided %(duration)s for %(name)s"), entry))
    return render(request, "timesheets/void_dialog.html", {"form": form, "entry": entry})


@office_view
@require_POST
def approve_entry(request: HttpRequest, entry_id: UUID, version: int) -> HttpResponse:
    entry = approval.approve_entry(actor=get_actor(request), entry_id=entry_id, version=version)
    return complete_action(request, _format_result(_("Approved %(duration)s for %(name)s"), entry))


def _format_result(message: str, entry: TimeEntry) -> str:
    return message % {"duration": format_duration(entry.worked_minutes), "name": entry.user.full_name}
