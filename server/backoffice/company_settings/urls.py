from django.urls import URLPattern

app_name = "company_settings"

urlpatterns: list[URLPattern] = []
