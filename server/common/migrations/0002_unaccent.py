from django.contrib.postgres.operations import UnaccentExtension
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("common", "0001_btree_gist")]
    operations = [UnaccentExtension()]
