from collections.abc import Callable
from functools import cache
from typing import Any

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import BaseSerializer, as_serializer_error

from common.errors import InvalidInputError


def validate_input(
    serializer_class: Callable[..., BaseSerializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated form of `data`, or raise `InvalidInputError` with a code per field."""
    try:
        return get_shared_serializer(serializer_class, partial=partial).run_validation(data)
    except ValidationError as error:
        raise convert_validation_error(ValidationError(as_serializer_error(error))) from error


@cache
def get_shared_serializer(serializer_class: Callable[..., BaseSerializer], *, partial: bool = False) -> BaseSerializer:
    """Return the process's instance, which holds no data. A new instance would deep-copy every declared field."""
    return serializer_class(partial=partial)


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    messages = _flatten_messages(error.detail, path=[])
    detail = " ".join(f"{path}: {message}" for path, message in messages.items())
    return InvalidInputError("invalid_input", detail, {path: message.code for path, message in messages.items()})


def _flatten_messages(node: Any, path: list[str]) -> dict[str, Any]:
    """Map each dotted path in DRF's nested error structure to its first message."""
    if isinstance(node, str):
        return {".".join(path): node}
    if isinstance(node, list) and node and isinstance(node[0], str):
        return _flatten_messages(node[0], path)

    messages = {}
    for key, child in node.items() if isinstance(node, dict) else enumerate(node):
        messages.update(_flatten_messages(child, [*path, str(key)]))
    return messages
