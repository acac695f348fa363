from django.urls import path

from backoffice.integrations import views

app_name = "integrations"

urlpatterns = [
    path("", views.show_integrations, name="index"),
    path("exports/<uuid:export_id>/file/", views.download_file, name="download"),
    path("exports/<uuid:export_id>/retry/", views.retry_export, name="retry"),
    path("exports/<uuid:export_id>/confirm/", views.confirm_manual_delivery, name="confirm"),
    path("<slug:target>/edit/", views.edit_integration, name="edit"),
    path("<slug:target>/secret/", views.show_or_replace_secret, name="secret"),
    path("<slug:target>/test/", views.send_test_delivery, name="test"),
    path("<slug:target>/export/", views.start_export, name="export"),
]
