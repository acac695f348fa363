from django.urls import path

from backoffice.photos import views
from photos.services.files import Variant

app_name = "photos"

urlpatterns = [
    path("", views.list_photos, name="index"),
    path("archive/", views.download_archive, name="archive"),
    path("<uuid:photo_id>/", views.show_photo, name="detail"),
    path("<uuid:photo_id>/thumbnail/", views.download_image, {"variant": Variant.THUMBNAIL}, name="thumbnail"),
    path("<uuid:photo_id>/original/", views.download_image, {"variant": Variant.ORIGINAL}, name="original"),
    path("<uuid:photo_id>/annotated/", views.download_image, {"variant": Variant.ANNOTATED}, name="annotated"),
]
