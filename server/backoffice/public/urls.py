from django.urls import path

from backoffice.public import views

app_name = "public"

urlpatterns = [
    path("privacy", views.show_privacy_policy, name="privacy"),
    path("delete-account", views.request_account_deletion, name="account_deletion"),
    path("delete-account/confirm", views.confirm_account_deletion, name="confirm_account_deletion"),
]
