from django.urls import path, re_path

from backoffice.people.views import access, directory, editing, importing

app_name = "people"

urlpatterns = [
    path("", directory.list_people, name="index"),
    path("invite/", editing.invite_person, name="invite"),
    path("import/", importing.import_file, name="import"),
    re_path(r"^import/template\.(?P<extension>csv|xlsx)$", importing.download_template),
    path("sign-in-codes/", access.print_office_codes, name="office_codes"),
    path("<uuid:user_id>/", directory.show_person, name="detail"),
    path("<uuid:user_id>/edit/", editing.edit_person, name="edit"),
    path("<uuid:user_id>/projects/", editing.assign_projects, name="projects"),
    path("<uuid:user_id>/pay-rate/", editing.set_pay_rate, name="pay_rate"),
    path("<uuid:user_id>/sign-in-code/", access.print_office_code, name="office_code"),
    path("<uuid:user_id>/<slug:action>/", access.run_action, name="action"),
]
