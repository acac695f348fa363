from django.utils import translation
from rest_framework import serializers

from accounts.authentication import get_actor
from alerts.messages import format_alert_message
from alerts.models import Alert, AlertType

MAX_RECIPIENT_COUNT = 500


class AlertParametersSerializer(serializers.Serializer):
    """Each alert type has its own subset of these fields."""

    shiftStart = serializers.CharField(source="shift_start", required=False)
    workedMinutes = serializers.IntegerField(source="worked_minutes", required=False)
    limitMinutes = serializers.IntegerField(source="limit_minutes", required=False)
    distanceM = serializers.IntegerField(source="distance_m", required=False)


class AlertSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    ruleId = serializers.UUIDField(source="rule_id", allow_null=True)
    type = serializers.ChoiceField(AlertType.choices)
    userId = serializers.UUIDField(source="user_id")
    userName = serializers.CharField(source="user.full_name")
    userPhone = serializers.CharField(source="user.phone")
    projectId = serializers.UUIDField(source="project_id", allow_null=True)
    projectName = serializers.CharField(source="project.name", allow_null=True)
    timeEntryId = serializers.UUIDField(source="time_entry_id", allow_null=True)
    message = serializers.SerializerMethodField()
    parameters = AlertParametersSerializer()
    occurredAt = serializers.DateTimeField(source="occurred_at")
    createdAt = serializers.DateTimeField(source="created_at")
    resolvedAt = serializers.DateTimeField(source="resolved_at", allow_null=True)
    readBy = serializers.ListField(source="read_by", child=serializers.UUIDField())
    isUnread = serializers.BooleanField(source="is_unread")

    def get_message(self, alert: Alert) -> str:
        with translation.override(get_actor(self.context["request"]).language):
            return format_alert_message(alert)


class UnreadAlertsSerializer(serializers.Serializer):
    unreadCount = serializers.IntegerField(source="unread_count")
    latestAlert = AlertSerializer(source="latest_alert", allow_null=True)


class AlertRuleSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(AlertType.choices)
    projectId = serializers.UUIDField(source="project_id", allow_null=True)
    projectName = serializers.CharField(source="project.name", allow_null=True)
    thresholdMin = serializers.IntegerField(source="threshold_min")
    recipientIds = serializers.ListField(source="recipient_ids", child=serializers.UUIDField())
    enabled = serializers.BooleanField()


class AlertRuleUpdateSerializer(serializers.Serializer):
    thresholdMin = serializers.IntegerField(source="threshold_min", required=False)
    recipientIds = serializers.ListField(
        source="recipient_ids", child=serializers.UUIDField(), max_length=MAX_RECIPIENT_COUNT, required=False
    )
    enabled = serializers.BooleanField(required=False)


class AlertRuleCreateSerializer(AlertRuleUpdateSerializer):
    type = serializers.ChoiceField(AlertType.choices)
    projectId = serializers.UUIDField(source="project_id", allow_null=True, required=False)


class AlertRecipientSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField(source="full_name")
