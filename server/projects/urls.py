from rest_framework.routers import SimpleRouter

from projects.views import CostCodeViewSet, ProjectViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("projects", ProjectViewSet)
router.register("cost-codes", CostCodeViewSet)

urlpatterns = router.urls
