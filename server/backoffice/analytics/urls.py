from django.urls import path

from backoffice.analytics import views

app_name = "analytics"

urlpatterns = [
    path("", views.show_summary, name="index"),
    path("<uuid:project_id>/hours/", views.list_hours, name="hours"),
    path("<uuid:project_id>/late-arrivals/", views.list_late_arrivals, name="late_arrivals"),
    path("<uuid:project_id>/billed-tickets/", views.list_billed_tickets, name="billed_tickets"),
]
