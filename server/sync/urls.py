from django.urls import path
from rest_framework.routers import SimpleRouter

from sync.views import RejectedItemViewSet, ReviewCountView, SyncView

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("rejected-items", RejectedItemViewSet)

urlpatterns = [path("sync", SyncView.as_view()), path("review-count", ReviewCountView.as_view()), *router.urls]
