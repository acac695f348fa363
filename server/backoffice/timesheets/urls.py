from django.urls import path

from backoffice.timesheets.views import entries, weeks

app_name = "timesheets"

urlpatterns = [
    path("", weeks.show_timesheets, name="index"),
    path("approve/", weeks.approve_selected_entries, name="approve_selected"),
    path("approve-all/", weeks.approve_filtered_timesheets, name="approve_all"),
    path("people/<uuid:user_id>/", weeks.show_time_card, name="time_card"),
    path("entries/add/", entries.add_entry, name="add_entry"),
    path("entries/<uuid:entry_id>/", entries.show_entry, name="entry"),
    path("entries/<uuid:entry_id>/edit/", entries.edit_entry, name="edit_entry"),
    path("entries/<uuid:entry_id>/void/", entries.void_entry, name="void_entry"),
    path("entries/<uuid:entry_id>/approve/<int:version>/", entries.approve_entry, name="approve_entry"),
]
