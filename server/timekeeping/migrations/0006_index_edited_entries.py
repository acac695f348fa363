from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("timekeeping", "0005_index_punches_by_age")]

    operations = [
        migrations.AddIndex(
            model_name="timeentry",
            index=models.Index(condition=models.Q(("status", "edited")), fields=["id"], name="edited_time_entries"),
        ),
    ]
