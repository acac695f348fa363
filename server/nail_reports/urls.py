from rest_framework.routers import SimpleRouter

from nail_reports.views import NailIssueViewSet, NailReportViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("nail-reports", NailReportViewSet, basename="nail-report")
router.register("nail-issues", NailIssueViewSet, basename="nail-issue")

urlpatterns = router.urls
