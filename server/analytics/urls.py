from django.urls import path

from analytics import views

urlpatterns = [
    path("projects/<uuid:pk>/analytics", views.ProjectSummaryView.as_view()),
    path("projects/<uuid:pk>/analytics/hours", views.WorkerHoursView.as_view()),
    path("projects/<uuid:pk>/analytics/late-arrivals", views.LateArrivalsView.as_view()),
    path("projects/<uuid:pk>/analytics/billed-tickets", views.BilledTicketsView.as_view()),
]
