from django.urls import path

from backoffice.review import views

app_name = "review"

urlpatterns = [
    path("", views.list_flagged_entries, name="index"),
    path("rejections/", views.list_rejected_items, name="rejections"),
    path("rejections/<uuid:rejection_id>/apply/", views.apply_item, name="apply_item"),
    path("rejections/<uuid:rejection_id>/dismiss/", views.dismiss_item, name="dismiss_item"),
    path("requests/", views.list_correction_requests, name="requests"),
    path("requests/<uuid:request_id>/answer/", views.answer_request, name="answer_request"),
]
