"""Values that pass a type check and then break PostgreSQL, an encoder or date arithmetic."""

import re
from base64 import b64encode

BAD_TEXTS = ["a\x00b", "\ud800", "x" * 5000]
BAD_NUMBERS = [-1, 2**31, 10**400, "1e999", "NaN"]
BAD_DATES = ["0001-01-01", "9999-12-31"]
BAD_TIMESTAMPS = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"]
BAD_CURSORS = [b64encode(query).decode() for query in (b"p=x", b"p=%00", b"r=1&o=9")]


def list_bad_values(example):
    """Return the bad values for a field that accepts `example`."""
    text = str(example)
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        return BAD_DATES
    if re.match(r"\d{4}-\d\d-\d\dT", text):
        return BAD_TIMESTAMPS
    return BAD_NUMBERS if re.fullmatch(r"-?[\d.]+", text) else BAD_TEXTS


def iterate_mutations(node, path=""):
    """Yield a label and a copy of the JSON `node` for each bad value of each of its fields."""
    if isinstance(node, dict):
        for key, child in node.items():
            for label, mutation in iterate_mutations(child, f"{path}.{key}"):
                yield label, node | {key: mutation}
    elif isinstance(node, list) and node:
        for label, mutation in iterate_mutations(node[0], f"{path}.0"):
            yield label, [mutation, *node[1:]]
    else:
        for value in BAD_CURSORS + BAD_TEXTS if path == ".cursor" else list_bad_values(node):
            yield f"{path}={value!a:.30}", value
