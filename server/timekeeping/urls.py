from django.urls import path
from rest_framework.routers import SimpleRouter

from timekeeping.views.correction_requests import CorrectionRequestViewSet
from timekeeping.views.crew_status import CrewStatusView
from timekeeping.views.entries import TimeEntryViewSet
from timekeeping.views.timesheets import TimesheetViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("time-entries", TimeEntryViewSet)
router.register("timesheets", TimesheetViewSet, basename="timesheet")
router.register("correction-requests", CorrectionRequestViewSet)

urlpatterns = [path("projects/<uuid:pk>/crew-status", CrewStatusView.as_view()), *router.urls]
