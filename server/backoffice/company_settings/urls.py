from django.urls import path

from backoffice.company_settings import views

app_name = "company_settings"

urlpatterns = [
    path("", views.show_settings, name="index"),
    path("company/", views.edit_company, name="company"),
    path("overtime-rules/new/", views.set_overtime_rule, name="overtime_rule"),
    path("overtime-rules/<uuid:rule_id>/cancel/", views.cancel_overtime_rule, name="cancel_overtime_rule"),
]
