from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_actor
from common.validation import get_shared_serializer
from timekeeping.serializers.crew_status import CrewStatusSerializer
from timekeeping.services.crew_status import get_crew_status


class CrewStatusView(APIView):
    @extend_schema(responses=CrewStatusSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        status = get_crew_status(actor=get_actor(request), project_id=pk)
        return Response(get_shared_serializer(CrewStatusSerializer).to_representation(status))
