from rest_framework.routers import SimpleRouter

from tickets.views import RateClassViewSet, TicketViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("tickets", TicketViewSet)
router.register("rate-classes", RateClassViewSet)

urlpatterns = router.urls
