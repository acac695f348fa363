from django.urls import path

from backoffice.payroll import views

app_name = "payroll"

urlpatterns = [
    path("", views.show_preview, name="index"),
    path("export/", views.export_payroll, name="export"),
    path("files/", views.show_files, name="files"),
    path("adjustments/", views.show_manual_adjustments, name="manual_adjustments"),
    path("adjustments/<int:adjustment_id>/entered/", views.mark_adjustment, {"is_entered": True}, name="mark_entered"),
    path("adjustments/<int:adjustment_id>/undo/", views.mark_adjustment, {"is_entered": False}, name="undo_entered"),
]
