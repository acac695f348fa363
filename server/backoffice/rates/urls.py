from django.urls import path, re_path

from backoffice.rates.views import cost_codes, rate_classes

app_name = "rates"

urlpatterns = [
    path("", rate_classes.list_rate_classes, name="index"),
    path("rate-classes/new/", rate_classes.save_rate_class, name="add_rate_class"),
    path("rate-classes/<uuid:rate_class_id>/", rate_classes.save_rate_class, name="edit_rate_class"),
    path("cost-codes/", cost_codes.list_cost_codes, name="cost_codes"),
    path("cost-codes/new/", cost_codes.save_cost_code, name="add_cost_code"),
    path("cost-codes/<uuid:cost_code_id>/", cost_codes.save_cost_code, name="edit_cost_code"),
    path("cost-codes/import/", cost_codes.import_file, name="import"),
    re_path(r"^cost-codes/import/template\.(?P<extension>csv|xlsx)$", cost_codes.download_template),
]
