from django.urls import path

from backoffice.today import views

app_name = "today"

urlpatterns = [path("", views.show_today, name="index")]
