from uuid import UUID

from django.db.models import Count, Q
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.authentication import get_actor
from accounts.models import User
from backoffice.decorators import office_view
from backoffice.forms import OfficeForm
from backoffice.pagination import get_page
from backoffice.projects.forms import CrewFilterForm, CrewForm, NoWorkDatesForm, ProjectFilterForm
from backoffice.responses import complete_action
from projects import services
from projects.models import Project

CREW_PAGE_SIZE = 12


@office_view
def list_projects(request: HttpRequest) -> HttpResponse:
    form = ProjectFilterForm(request.GET)
    values = form.get_values()
    projects = Project.objects.filter_by_user_access(get_actor(request))
    matches = projects.filter_by_status(values["status"] or Project.Status.ACTIVE)
    for word in (values["search"] or "").split():
        matches = matches.filter(
            Q(name__unaccent__icontains=word) | Q(code__icontains=word) | Q(customer_name__unaccent__icontains=word)
        )
    crew_count = Count("assigned_users", filter=Q(assigned_users__deactivated_at=None))
    page = get_page(request, matches.annotate(crew_count=crew_count).order_by("name", "id"))
    return render(request, "projects/index.html", {"form": form, "page": page, "has_projects": projects.exists()})


@office_view
def show_project(request: HttpRequest, project_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    project = Project.objects.get_for_user(actor, project_id)
    form = CrewFilterForm(request.GET)
    crew = User.objects.filter_active().filter(assigned_projects=project)
    matches = crew.filter_by_search(actor, form.get_values()["search"] or "")
    today = actor.get_company().get_today()
    context = {
        "project": project,
        "form": form,
        "page": get_page(request, matches.order_by("first_name", "last_name", "id"), CREW_PAGE_SIZE),
        "crew_count": crew.count(),
        "upcoming_dates": [day for day in project.no_work_dates if day >= today],
        "past_dates": [day for day in reversed(project.no_work_dates) if day < today],
    }
    return render(request, "projects/detail.html", context)


@office_view
def edit_project(request: HttpRequest, project_id: UUID, form_class: type[OfficeForm]) -> HttpResponse:
    actor = get_actor(request)
    project = Project.objects.get_for_user(actor, project_id)
    form = form_class(request.POST or None, initial={name: getattr(project, name) for name in form_class.base_fields})
    if form.is_valid():
        with form.capture_service_errors():
            services.update_project(actor=actor, project_id=project_id, **form.cleaned_data)
            return complete_action(request, _("Project saved"))
    return render(request, "projects/dialog.html", {"form": form, "project": project})


@office_view
def add_crew_members(request: HttpRequest, project_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    project = Project.objects.get_for_user(actor, project_id)
    form = CrewForm(request.POST or None, actor=actor)
    if form.is_valid():
        with form.capture_service_errors():
            services.change_crew(actor=actor, project_id=project_id, added_user_ids=form.get_user_ids())
            return complete_action(request, _("Added to the crew"))
    return render(request, "projects/dialog.html", {"form": form, "project": project})


@office_view
@require_POST
def remove_crew_member(request: HttpRequest, project_id: UUID, user_id: UUID) -> HttpResponse:
    services.change_crew(actor=get_actor(request), project_id=project_id, removed_user_ids=[user_id])
    return complete_action(request, _("Removed from the crew"))


@office_view
def add_no_work_dates(request: HttpRequest, project_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    project = Project.objects.get_for_user(actor, project_id)
    form = NoWorkDatesForm(request.POST or None)
    if form.is_valid():
        with form.capture_service_errors():
            services.change_no_work_dates(actor=actor, project_id=project_id, added_dates=form.get_dates())
            return complete_action(request, _("No-work dates saved"))
    return render(request, "projects/dialog.html", {"form": form, "project": project})


@office_view
@require_POST
def remove_no_work_dates(request: HttpRequest, project_id: UUID) -> HttpResponse:
    form = NoWorkDatesForm(request.POST)
    form.require_valid_data()
    services.change_no_work_dates(actor=get_actor(request), project_id=project_id, removed_dates=form.get_dates())
    return complete_action(request, _("No-work dates saved"))


@office_view
@require_POST
def close_project(request: HttpRequest, project_id: UUID) -> HttpResponse:
    services.close_project(actor=get_actor(request), project_id=project_id)
    return complete_action(request, _("Project closed"))


@office_view
@require_POST
def reopen_project(request: HttpRequest, project_id: UUID) -> HttpResponse:
    services.reopen_project(actor=get_actor(request), project_id=project_id)
    return complete_action(request, _("Project reopened"))
