from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_actor
from common.validation import validate_input
from faces import services
from faces.models import FaceProfile
from faces.serializers import FaceEnrollmentSerializer, FaceProfileSerializer, FaceTemplateSerializer


class FaceTemplateListView(generics.ListAPIView):
    """The templates that this user's phone needs offline: their own and, for a foreman or above, their crews'."""

    queryset = FaceProfile.objects.none()
    serializer_class = FaceTemplateSerializer
    ordering = ["user_id"]

    def get_queryset(self) -> QuerySet[FaceProfile]:
        return FaceProfile.objects.filter_by_user_access(get_actor(self.request))


class FaceProfileView(APIView):
    @extend_schema(responses=FaceTemplateSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(FaceTemplateSerializer(services.get_face_profile(actor=get_actor(request), user_id=pk)).data)

    @extend_schema(request=FaceEnrollmentSerializer, responses=FaceProfileSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(FaceEnrollmentSerializer, request.data)
        profile = services.enroll_face(actor=get_actor(request), user_id=pk, **fields)
        return Response(FaceProfileSerializer(profile).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        """Withdraw consent, which deletes the template."""
        services.withdraw_face_consent(actor=get_actor(request), user_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


class FaceResetView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        services.reset_face(actor=get_actor(request), user_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DuplicateFaceDismissalView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        services.dismiss_duplicate_face(actor=get_actor(request), user_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
