import json

from django.conf import settings
from django.db import connection
from django.test.utils import CaptureQueriesContext


def load_fixture(name, **options):
    return json.loads((settings.BASE_DIR.parent / "fixtures" / name).read_text(), **options)


def get_error(response):
    return response.status_code, response.json()["code"]


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)
