import json
from typing import Any

from cryptography.fernet import Fernet
from django.conf import settings
from django.core import checks
from django.db import models


@checks.register
def check_encryption_key(**kwargs: Any) -> list[checks.Error]:
    """Fail `migrate`, and so the deployment, instead of the first face enrollment."""
    try:
        Fernet(settings.FIELD_ENCRYPTION_KEY)
    except ValueError:
        return [checks.Error("FIELD_ENCRYPTION_KEY must be 32 bytes in URL-safe base64", id="common.E001")]
    return []


class EncryptedJSONField(models.Field):
    """A JSON value stored as a Fernet token under `FIELD_ENCRYPTION_KEY`. Lookups by value do not match."""

    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str | None:
        if value is None:
            return None
        return Fernet(settings.FIELD_ENCRYPTION_KEY).encrypt(json.dumps(value).encode()).decode()

    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> Any:
        if value is None:
            return None
        return json.loads(Fernet(settings.FIELD_ENCRYPTION_KEY).decrypt(value))
