from django.urls import URLPattern

app_name = "daily_logs"

urlpatterns: list[URLPattern] = []
