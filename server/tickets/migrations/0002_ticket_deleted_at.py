from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("tickets", "0001_initial")]

    operations = [
        migrations.AddField(model_name="ticket", name="deleted_at", field=models.DateTimeField(blank=True, null=True)),
    ]
