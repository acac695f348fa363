import math

from rest_framework import serializers

from accounts.models import Language

TEMPLATE_LENGTH = 128
MODEL_VERSIONS = [1]
CONSENT_VERSIONS = [1]


def validate_template_norm(template_vector: list[float]) -> None:
    """The app sends unit vectors. The wide range refuses only those that would break the cosine similarity."""
    if not 1e-6 < math.hypot(*template_vector) < 1e6:
        raise serializers.ValidationError("The vector's norm is zero or out of range.", code="invalid_template")


class FaceProfileSerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user_id")
    sampleCount = serializers.IntegerField(source="sample_count")
    modelVersion = serializers.IntegerField(source="model_version")
    enrolledAt = serializers.DateTimeField(source="enrolled_at")


class FaceTemplateSerializer(FaceProfileSerializer):
    templateVector = serializers.ListField(source="template_vector", child=serializers.FloatField())


class FaceEnrollmentSerializer(serializers.Serializer):
    templateVector = serializers.ListField(
        source="template_vector",
        child=serializers.FloatField(),
        min_length=TEMPLATE_LENGTH,
        max_length=TEMPLATE_LENGTH,
        validators=[validate_template_norm],
    )
    sampleCount = serializers.IntegerField(source="sample_count", min_value=3, max_value=10)
    modelVersion = serializers.ChoiceField(MODEL_VERSIONS, source="model_version")
    consentVersion = serializers.ChoiceField(CONSENT_VERSIONS, source="consent_version")
    consentLanguage = serializers.ChoiceField(Language.choices, source="consent_language", required=False)


class FaceConsentSerializer(serializers.Serializer):
    version = serializers.IntegerField()
    language = serializers.ChoiceField(Language.choices)
    givenAt = serializers.DateTimeField(source="created_at")
    withdrawnAt = serializers.DateTimeField(source="withdrawn_at", allow_null=True)
