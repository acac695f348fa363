from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named `fields` would shadow `Serializer.fields`.
        return {
            "code": serializers.CharField(),
            "detail": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.CharField(), required=False),
        }


class ErrorResponseSchema(AutoSchema):
    """Documents the shared error body as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_reference = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["default"] = {
                "description": "A refusal or a failure",
                "content": {"application/json": {"schema": error_reference}},
            }
        return operation
