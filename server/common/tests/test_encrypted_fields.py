import pytest
from django.core.management import CommandError, call_command


def test_an_invalid_encryption_key_fails_the_system_check(settings):
    settings.FIELD_ENCRYPTION_KEY = ""

    with pytest.raises(CommandError, match="FIELD_ENCRYPTION_KEY must be 32 bytes"):
        call_command("check")
