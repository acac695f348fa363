from rest_framework.routers import SimpleRouter

from exports.views import ExportViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("exports", ExportViewSet)

urlpatterns = router.urls
