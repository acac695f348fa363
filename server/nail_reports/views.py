"""Reads only. Reports and resolutions are written through the sync queue."""

from uuid import UUID

from django.http import HttpResponse
from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_actor
from common.pdf import create_pdf_response
from nail_reports.models import NailIssue, NailIssueQuerySet, NailReport, NailReportQuerySet
from nail_reports.serializers import NailIssueSerializer, NailReportSerializer
from nail_reports.services.pdf import render_report_pdf


class NailReportFilterSet(filters.FilterSet):
    projectId = filters.UUIDFilter("project_id")
    status = filters.ChoiceFilter(choices=NailReport.Status.choices)


class NailReportViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = NailReport.objects.none()
    serializer_class = NailReportSerializer
    filterset_class = NailReportFilterSet
    lookup_value_converter = "uuid"
    ordering = ["-updated_at", "-id"]

    def get_queryset(self) -> NailReportQuerySet:
        return NailReport.objects.filter_by_user_access(get_actor(self.request)).select_details()

    def retrieve(self, request: Request, pk: UUID) -> Response:
        report = NailReport.objects.select_details().get_for_user(get_actor(request), pk)
        return Response(self.get_serializer(report).data)

    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="pdf")
    def download_pdf(self, request: Request, pk: UUID) -> HttpResponse:
        return create_pdf_response(render_report_pdf(actor=get_actor(request), report_id=pk))


class NailIssueFilterSet(filters.FilterSet):
    projectId = filters.UUIDFilter("project_id")
    status = filters.ChoiceFilter(choices=NailIssue.Status.choices, method="filter_by_status")

    def filter_by_status(self, issues: NailIssueQuerySet, _name: str, status: str) -> NailIssueQuerySet:
        return issues.filter_by_status(status)


class NailIssueViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = NailIssue.objects.none()
    serializer_class = NailIssueSerializer
    filterset_class = NailIssueFilterSet
    lookup_value_converter = "uuid"
    ordering = ["-opened_at", "-id"]

    def get_queryset(self) -> NailIssueQuerySet:
        return NailIssue.objects.filter_by_user_access(get_actor(self.request)).select_details()

    def retrieve(self, request: Request, pk: UUID) -> Response:
        issue = NailIssue.objects.select_details().get_for_user(get_actor(request), pk)
        return Response(self.get_serializer(issue).data)
