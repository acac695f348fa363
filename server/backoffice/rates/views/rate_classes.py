from uuid import UUID

from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from accounts.authentication import get_actor
from backoffice.decorators import office_view
from backoffice.pagination import get_page
from backoffice.rates.forms import RateClassForm
from backoffice.responses import complete_action
from tickets.models import RateClass
from tickets.services.rate_classes import create_rate_class, update_rate_class


@office_view
def list_rate_classes(request: HttpRequest) -> HttpResponse:
    rate_classes = RateClass.objects.filter_by_user_access(get_actor(request)).order_by("-is_active", "name")
    return render(request, "rates/rate_classes.html", {"page": get_page(request, rate_classes)})


@office_view
def save_rate_class(request: HttpRequest, rate_class_id: UUID | None = None) -> HttpResponse:
    actor = get_actor(request)
    initial = model_to_dict(RateClass.objects.get_for_user(actor, rate_class_id)) if rate_class_id else None
    form = RateClassForm(request.POST or None, initial=initial)
    if form.is_valid():
        with form.capture_service_errors():
            if rate_class_id:
                update_rate_class(actor=actor, rate_class_id=rate_class_id, **form.cleaned_data)
            else:
                create_rate_class(actor=actor, **form.cleaned_data)
            return complete_action(request, _("Rate class saved"))
    title = _("Edit rate class") if rate_class_id else _("Add rate class")
    return render(request, "rates/dialog.html", {"form": form, "title": title})
