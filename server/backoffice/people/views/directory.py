from uuid import UUID

from django.db.models import Count, Prefetch
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from accounts.authentication import get_actor
from accounts.models import PayRate, User
from accounts.roles import Role
from accounts.services.pay_rates import find_pay_rate, get_hourly_rate_cents
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.people.filters import CONDITIONS_BY_STATUS, IS_ACTIVE, PeopleFilterForm
from faces.services import get_face_status, prefetch_face_records
from projects.models import Project


@office_view
def list_people(request: HttpRequest) -> HttpResponse:
    actor = get_actor(request)
    form = PeopleFilterForm(request.GET, actor=actor)
    people = User.objects.filter_by_user_access(actor)
    active_projects = Prefetch(
        "assigned_projects", Project.objects.filter(closed_at=None).only("name"), "active_projects"
    )
    matches = prefetch_face_records(form.filter_people(people)).prefetch_related("pay_rates", active_projects)
    page = get_page(request, matches.order_by("first_name", "last_name", "id"))
    today = actor.get_company().get_today()
    context = {
        "form": form,
        "page": page,
        "rows": [(person, get_face_status(person), get_hourly_rate_cents(person, today)) for person in page],
        "is_admin": actor.has_role(Role.ADMIN),
        **people.aggregate(
            active_count=Count("id", filter=IS_ACTIVE),
            duplicate_face_count=Count("id", filter=CONDITIONS_BY_STATUS["duplicate_face"]),
        ),
    }
    return render(request, "people/index.html", context)


@office_view
def show_person(request: HttpRequest, user_id: UUID) -> HttpResponse:
    actor = get_actor(request)
    person = prefetch_face_records(User.objects.all()).get_for_user(actor, user_id)
    today = actor.get_company().get_today()
    pay_rates = list(PayRate.objects.filter_by_user_access(actor).filter(user=person))
    context = {
        "person": person,
        "projects": person.assigned_projects.order_by("-closed_at", "name"),
        "face_status": get_face_status(person),
        "pay_rates": pay_rates,
        "current_pay_rate": find_pay_rate(pay_rates, today),
        "today": today,
        "is_admin": actor.has_role(Role.ADMIN),
        "can_edit": actor.has_role(Role.ADMIN) and person.account_deleted_at is None,
    }
    return render(request, "people/detail.html", context)
