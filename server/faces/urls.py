from django.urls import path

from faces import views

urlpatterns = [
    path("face-profiles", views.FaceTemplateListView.as_view()),
    path("users/<uuid:pk>/face-profile", views.FaceProfileView.as_view()),
    path("users/<uuid:pk>/face-profile/reset", views.FaceResetView.as_view()),
    path("users/<uuid:pk>/face-profile/dismiss-duplicate", views.DuplicateFaceDismissalView.as_view()),
]
