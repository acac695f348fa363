from django.urls import URLPattern

app_name = "nail_reports"

urlpatterns: list[URLPattern] = []
