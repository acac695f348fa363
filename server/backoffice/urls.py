from django.urls import include, path, re_path
from django.views.generic import RedirectView

from backoffice import views

urlpatterns = [
    re_path(r"^(?:office)?$", RedirectView.as_view(pattern_name="today:index")),
    re_path(r"^static/", views.serve_static_file),
    path("", include("backoffice.public.urls")),
    path("office/", include("backoffice.sign_in.urls")),
    path("office/", include("backoffice.today.urls")),
    path("office/review/", include("backoffice.review.urls")),
    path("office/timesheets/", include("backoffice.timesheets.urls")),
    path("office/payroll/", include("backoffice.payroll.urls")),
    path("office/photos/", include("backoffice.photos.urls")),
    path("office/nail-reports/", include("backoffice.nail_reports.urls")),
    path("office/tickets/", include("backoffice.tickets.urls")),
    path("office/daily-logs/", include("backoffice.daily_logs.urls")),
    path("office/analytics/", include("backoffice.analytics.urls")),
    path("office/projects/", include("backoffice.projects.urls")),
    path("office/people/", include("backoffice.people.urls")),
    path("office/rates/", include("backoffice.rates.urls")),
    path("office/alerts/", include("backoffice.alerts.urls")),
    path("office/integrations/", include("backoffice.integrations.urls")),
    path("office/settings/", include("backoffice.company_settings.urls")),
    path("office/person-options/", views.search_people, name="search_people"),
    re_path(r"^office/", views.show_not_found, name="not_found"),
]
