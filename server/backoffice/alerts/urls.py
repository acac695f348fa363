from django.urls import path

from backoffice.alerts import views

app_name = "alerts"

urlpatterns = [
    path("", views.list_alerts, name="index"),
    path("<uuid:alert_id>/open/", views.open_alert, name="open"),
    path("read-all/", views.mark_all_read, name="mark_all_read"),
    path("rules/", views.list_rules, name="rules"),
    path("rules/<uuid:rule_id>/edit/", views.edit_rule, name="edit_rule"),
    path("rules/<uuid:rule_id>/override/", views.add_project_rule, name="add_project_rule"),
    path("rules/<uuid:rule_id>/delete/", views.delete_rule, name="delete_rule"),
]
