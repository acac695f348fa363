from django.utils import translation
from rest_framework import serializers

from accounts.authentication import get_actor
from exports.models import Export, Format, Target


class ExportInputSerializer(serializers.Serializer):
    target = serializers.ChoiceField(Target.values)
    periodStart = serializers.DateField(source="period_start")
    periodEnd = serializers.DateField(source="period_end", help_text="The period's last day.")


class IntegrationExportSerializer(ExportInputSerializer):
    id = serializers.UUIDField()
    format = serializers.ChoiceField(Format.values)
    status = serializers.ChoiceField(Export.Status.values)
    isDownloadOnly = serializers.BooleanField(
        source="is_download_only", help_text="True if the status is sent but no destination was set."
    )
    error = serializers.SerializerMethodField(help_text="Why the export failed, in the user's language.")
    createdAt = serializers.DateTimeField(source="created_at")
    sentAt = serializers.DateTimeField(source="sent_at", allow_null=True)
    nextRetryAt = serializers.DateTimeField(source="next_retry_at", allow_null=True)
    fileName = serializers.CharField(source="file_name", help_text="Empty until the file is built.")
    sha256 = serializers.CharField(help_text="Empty until the file is built.")
    heldWorkerCount = serializers.IntegerField(
        source="held_worker_count", help_text="Workers with a week that was left for a later file."
    )
    manualAdjustmentCount = serializers.IntegerField(
        source="manual_adjustment_count", help_text="Negative adjustments that the format could not carry."
    )

    def get_error(self, export: Export) -> str | None:
        with translation.override(get_actor(self.context["request"]).language):
            return export.error_message
