from django.urls import path

from backoffice.daily_logs import views

app_name = "daily_logs"

urlpatterns = [path("", views.show_daily_log, name="index")]
