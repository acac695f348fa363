from rest_framework.routers import SimpleRouter

from alerts.views import AlertRecipientViewSet, AlertRuleViewSet, AlertViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("alerts", AlertViewSet, basename="alert")
router.register("alert-rules", AlertRuleViewSet, basename="alert-rule")
router.register("alert-recipients", AlertRecipientViewSet, basename="alert-recipient")

urlpatterns = router.urls
