from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.parsers import FileUploadParser, MultiPartParser
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_actor
from accounts.models import User
from common.validation import validate_input
from photos.models import Photo, PhotoQuerySet
from photos.serializers import ImageUploadSerializer, PhotoQuerySerializer, PhotoSerializer
from photos.services.files import Variant, read_image, store_annotated_image, store_original

JPEG_RESPONSE = {(200, "image/jpeg"): OpenApiTypes.BINARY}


def create_image_response(*, actor: User, photo_id: UUID, variant: Variant) -> HttpResponse:
    photo = Photo.objects.get_for_user(actor, photo_id)
    return HttpResponse(read_image(photo, variant), content_type="image/jpeg")


class JpegBodyParser(FileUploadParser):
    """Takes the body as the file. React Native can build a multipart body only from an unencrypted file on disk."""

    media_type = "image/jpeg"

    def get_filename(self, stream: Any, media_type: Any, parser_context: Any) -> str:
        return "upload.jpg"


UPLOAD_PARSERS = [MultiPartParser, JpegBodyParser]


@extend_schema_view(list=extend_schema(parameters=[PhotoQuerySerializer]))
class PhotoViewSet(mixins.ListModelMixin, viewsets.GenericViewSet):
    queryset = Photo.objects.none()
    serializer_class = PhotoSerializer
    lookup_value_converter = "uuid"
    ordering = ["-taken_at", "-id"]

    def get_permissions(self) -> Sequence[Any]:
        # The default permission would refuse a deactivated user, who may still upload their queue.
        return [IsAuthenticated()] if self.request.method == "PUT" else super().get_permissions()

    def get_queryset(self) -> PhotoQuerySet:
        lookups = validate_input(PhotoQuerySerializer, self.request.query_params.dict())
        photos = Photo.objects.filter_by_user_access(get_actor(self.request)).exclude_discarded()
        return photos.filter(**lookups).select_related("project", "user")

    def retrieve(self, request: Request, pk: UUID) -> Response:
        photo = Photo.objects.select_related("project", "user").get_for_user(get_actor(request), pk)
        return Response(self.get_serializer(photo).data)

    @extend_schema(responses=JPEG_RESPONSE)
    @action(detail=True, url_path="thumbnail")
    def download_thumbnail(self, request: Request, pk: UUID) -> HttpResponse:
        return create_image_response(actor=get_actor(request), photo_id=pk, variant=Variant.THUMBNAIL)

    @extend_schema(responses=JPEG_RESPONSE)
    @action(detail=True, url_path="annotated")
    def download_annotated(self, request: Request, pk: UUID) -> HttpResponse:
        return create_image_response(actor=get_actor(request), photo_id=pk, variant=Variant.ANNOTATED)

    @extend_schema(responses=JPEG_RESPONSE)
    @action(detail=True, url_path="original", parser_classes=UPLOAD_PARSERS)
    def download_original(self, request: Request, pk: UUID) -> HttpResponse:
        return create_image_response(actor=get_actor(request), photo_id=pk, variant=Variant.ORIGINAL)

    @extend_schema(request=ImageUploadSerializer, responses=PhotoSerializer)
    @download_original.mapping.put
    def upload_original(self, request: Request, pk: UUID) -> Response:
        upload = validate_input(ImageUploadSerializer, request.data)
        return Response(self.get_serializer(store_original(actor=get_actor(request), photo_id=pk, **upload)).data)

    @extend_schema(request=ImageUploadSerializer, responses={204: None})
    @action(detail=True, methods=["put"], url_path="annotations/<uuid:annotation_id>", parser_classes=UPLOAD_PARSERS)
    def upload_annotated(self, request: Request, pk: UUID, annotation_id: UUID) -> Response:
        upload = validate_input(ImageUploadSerializer, request.data)
        store_annotated_image(actor=get_actor(request), photo_id=pk, annotation_id=annotation_id, **upload)
        return Response(status=status.HTTP_204_NO_CONTENT)
