from django.urls import path
from rest_framework.routers import SimpleRouter

from accounts import views

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("overtime-rules", views.OvertimeRuleViewSet, basename="overtime-rule")

urlpatterns = [
    path("auth/code", views.EmailCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("company", views.CompanyView.as_view()),
    *router.urls,
]
