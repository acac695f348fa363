from django.contrib.postgres.fields import ArrayField
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("alerts", "0003_latecheckstate")]

    operations = [
        migrations.AddField(
            model_name="digeststate",
            name="emailed_alert_ids",
            field=ArrayField(base_field=models.UUIDField(), blank=True, default=list, size=None),
        ),
        # A digest lists no alert that is over 3 days old.
        migrations.RunSQL(
            sql="""
                UPDATE alerts_digeststate AS state SET emailed_alert_ids = ARRAY(
                    SELECT alert.id FROM alerts_alert AS alert
                    WHERE alert.company_id = state.company_id
                        AND alert.created_at > state.last_sent_at - interval '3 days'
                        AND state.recipient_id = ANY(alert.emailed_to)
                )
            """,
            reverse_sql="""
                UPDATE alerts_alert AS alert SET emailed_to = ARRAY(
                    SELECT recipient_id FROM alerts_digeststate WHERE alert.id = ANY(emailed_alert_ids)
                )
                WHERE alert.id IN (SELECT unnest(emailed_alert_ids) FROM alerts_digeststate)
            """,
        ),
        migrations.RemoveField(model_name="alert", name="emailed_to"),
    ]
