from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_NESTING_DEPTH = 100


class DepthLimitedJSONParser(JSONParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        depth_error = ParseError(f"JSON is nested deeper than {MAX_NESTING_DEPTH} levels.", code="nesting_too_deep")
        try:
            body = super().parse(stream, media_type, parser_context)
        except RecursionError:
            raise depth_error from None
        # Error messages and rejected sync items serialize the body again, which must not reach the recursion limit.
        if _measure_depth(body) > MAX_NESTING_DEPTH:
            raise depth_error
        return body


def _measure_depth(root: Any) -> int:
    depth, nodes = 0, [root]
    while containers := [node for node in nodes if isinstance(node, dict | list)]:
        depth += 1
        nodes = [child for node in containers for child in (node.values() if isinstance(node, dict) else node)]
    return depth
