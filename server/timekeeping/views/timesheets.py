from drf_spectacular.utils import extend_schema
from rest_framework import viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_actor
from accounts.models import User
from common.validation import validate_input
from timekeeping.serializers.timesheets import TimesheetQuerySerializer, TimesheetSerializer, WeekSignOffSerializer
from timekeeping.services import timesheets, worker_requests


class TimesheetViewSet(viewsets.GenericViewSet):
    queryset = User.objects.none()
    serializer_class = TimesheetSerializer
    ordering = ["first_name", "last_name", "id"]

    @extend_schema(parameters=[TimesheetQuerySerializer])
    def list(self, request: Request) -> Response:
        actor = get_actor(request)
        query = validate_input(TimesheetQuerySerializer, request.query_params)
        week_start = query.setdefault("week_start", actor.get_company().get_today())
        users = self.paginate_queryset(timesheets.filter_timesheet_users(actor=actor, **query)) or []
        page = timesheets.build_timesheets(actor=actor, users=users, week_start=week_start)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=WeekSignOffSerializer, responses=WeekSignOffSerializer)
    @action(detail=False, methods=["post"], url_path="sign-off")
    def sign_off_week(self, request: Request) -> Response:
        fields = validate_input(WeekSignOffSerializer, request.data)
        return Response(WeekSignOffSerializer(worker_requests.sign_off_week(actor=get_actor(request), **fields)).data)
