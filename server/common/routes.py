from collections.abc import Iterator, Sequence

from django.urls import URLPattern, URLResolver
from django.utils.regex_helper import normalize


def iterate_routes(patterns: Sequence[URLPattern | URLResolver], prefix: str = "/") -> Iterator[tuple[str, list[str]]]:
    """Yield each route, such as `/users/{pk}`, with its API methods. A web view or a socket declares none."""
    for pattern in patterns:
        template, parameter_names = normalize(pattern.pattern.regex.pattern)[0]
        route = prefix + template % {name: f"{{{name}}}" for name in parameter_names}
        if isinstance(pattern, URLResolver):
            yield from iterate_routes(pattern.url_patterns, route)
        else:
            handlers = getattr(pattern.callback, "actions", dir(getattr(pattern.callback, "cls", None)))
            yield route, [method.upper() for method in ("get", "post", "put", "patch", "delete") if method in handlers]
