from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.health import Health, ServiceStatus, check_health


class HealthSerializer(serializers.Serializer[Health]):
    database = serializers.ChoiceField(ServiceStatus.choices)
    redis = serializers.ChoiceField(ServiceStatus.choices)
    beat = serializers.ChoiceField(ServiceStatus.choices)
    beatLastRunAt = serializers.DateTimeField(source="beat_last_run_at", allow_null=True)


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    # A phone takes a refusal of this route for being offline.
    throttle_classes = []

    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        return Response(HealthSerializer(check_health()).data)
