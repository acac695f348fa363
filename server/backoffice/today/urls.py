from django.urls import path

from backoffice.today import views

app_name = "today"

urlpatterns = [
    path("", views.show_today, name="index"),
    path("week-chart/", views.show_week_chart, name="week_chart"),
    path("near-overtime/", views.list_near_overtime, name="near_overtime"),
    path("on-site/<uuid:project_id>/", views.show_crew, name="crew"),
]
