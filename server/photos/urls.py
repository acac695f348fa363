from rest_framework.routers import SimpleRouter

from photos.views import PhotoViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("photos", PhotoViewSet, basename="photo")

urlpatterns = router.urls
