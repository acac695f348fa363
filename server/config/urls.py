from django.urls import include, path

from common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("projects.urls")),
    path("", include("faces.urls")),
    path("", include("alerts.urls")),
    path("", include("timekeeping.urls")),
    path("", include("photos.urls")),
    path("", include("nail_reports.urls")),
    path("", include("tickets.urls")),
    path("", include("onboarding.urls")),
    path("", include("analytics.urls")),
    path("", include("exports.urls")),
    path("", include("sync.urls")),
    path("", include("backoffice.urls")),
]

handler500 = "backoffice.views.show_server_error"
