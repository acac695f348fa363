from django.urls import path
from rest_framework.routers import SimpleRouter

from onboarding.views import CompanyCreationView, MeView, UserViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("users", UserViewSet)

urlpatterns = [path("me", MeView.as_view()), path("companies", CompanyCreationView.as_view()), *router.urls]
