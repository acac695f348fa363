from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import generics
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_actor
from analytics import serializers
from analytics.pagination import ListPagination
from analytics.periods import ProjectPeriod, get_period
from analytics.services import field_records, hours, punctuality
from analytics.services.summary import summarize_project
from common.validation import validate_input
from tickets.models import TicketQuerySet
from timekeeping.models.entries import TimeEntryQuerySet


def parse_period(request: Request, pk: UUID) -> ProjectPeriod:
    query = validate_input(serializers.PeriodQuerySerializer, request.query_params)
    return get_period(actor=get_actor(request), project_id=pk, **query)


class ProjectSummaryView(APIView):
    @extend_schema(parameters=[serializers.PeriodQuerySerializer], responses=serializers.ProjectSummarySerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        summary = summarize_project(actor=get_actor(request), period=parse_period(request, pk))
        return Response(serializers.ProjectSummarySerializer(summary).data)


@extend_schema(parameters=[serializers.PeriodQuerySerializer])
class PeriodListView(generics.ListAPIView):
    filter_backends = []

    def get_period(self) -> ProjectPeriod:
        return parse_period(self.request, self.kwargs["pk"])


@extend_schema(parameters=[serializers.WorkerHoursQuerySerializer])
class WorkerHoursView(PeriodListView):
    serializer_class = serializers.WorkerHoursSerializer
    pagination_class = ListPagination

    def get_queryset(self) -> Any:
        filters = validate_input(serializers.WorkerHoursQuerySerializer, self.request.query_params)
        return hours.list_worker_hours(self.get_period(), **filters)


class LateArrivalsView(PeriodListView):
    serializer_class = serializers.LateArrivalSerializer
    ordering = ["-in_at", "-id"]

    def get_queryset(self) -> TimeEntryQuerySet:
        return punctuality.filter_late_arrivals(self.get_period())


class BilledTicketsView(PeriodListView):
    serializer_class = serializers.BilledTicketSerializer
    ordering = ["-number"]

    def get_queryset(self) -> TicketQuerySet:
        return field_records.filter_billed_tickets(self.get_period()).select_related("pricing")
