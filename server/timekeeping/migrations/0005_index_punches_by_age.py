from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("timekeeping", "0004_index_correction_requests_by_age")]

    operations = [
        migrations.AddIndex(
            model_name="punch", index=models.Index(fields=["company", "created_at"], name="punches_by_age")
        ),
    ]
