from django.urls import path

from backoffice.nail_reports import views

app_name = "nail_reports"

urlpatterns = [
    path("", views.list_reports, name="index"),
    path("<uuid:report_id>/", views.show_report, name="detail"),
    path("<uuid:report_id>/pdf/", views.download_pdf, name="pdf"),
    path("issues/", views.list_issues, name="issues"),
    path("issues/<uuid:issue_id>/resolve/", views.resolve_issue, name="resolve"),
]
