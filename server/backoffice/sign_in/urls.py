from django.urls import path, re_path

from backoffice.sign_in import views

app_name = "sign_in"

urlpatterns = [
    path("sign-in/", views.request_email_code, name="email"),
    path("sign-in/code/", views.verify_email_code, name="email_code"),
    path("sign-in/office-code/", views.verify_office_code, name="office_code"),
    path("sign-out/", views.sign_out, name="sign_out"),
    re_path(r"^language/(?P<language>en|es)/$", views.set_language, name="language"),
]
