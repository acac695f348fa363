from django.urls import path

from backoffice.projects import forms, views

app_name = "projects"

urlpatterns = [
    path("", views.list_projects, name="index"),
    path("<uuid:project_id>/", views.show_project, name="detail"),
    path("<uuid:project_id>/site/", views.edit_project, {"form_class": forms.SiteForm}, name="site"),
    path("<uuid:project_id>/schedule/", views.edit_project, {"form_class": forms.ScheduleForm}, name="schedule"),
    path("<uuid:project_id>/billing/", views.edit_project, {"form_class": forms.BillingForm}, name="billing"),
    path("<uuid:project_id>/crew/", views.add_crew_members, name="add_crew"),
    path("<uuid:project_id>/crew/<uuid:user_id>/remove/", views.remove_crew_member, name="remove_crew"),
    path("<uuid:project_id>/no-work-dates/", views.add_no_work_dates, name="add_dates"),
    path("<uuid:project_id>/no-work-dates/remove/", views.remove_no_work_dates, name="remove_dates"),
    path("<uuid:project_id>/close/", views.close_project, name="close"),
    path("<uuid:project_id>/reopen/", views.reopen_project, name="reopen"),
]
