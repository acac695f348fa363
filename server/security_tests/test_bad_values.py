"""One bad value at a time in an otherwise valid request causes no server error."""

import json
from urllib.parse import urlencode

import pytest

from security_tests.access_matrix.api import SYNC_ITEM_ACCESS
from security_tests.access_matrix.web import WEB_ACCESS
from security_tests.api_requests import build_valid_inputs, get_valid_actor
from security_tests.bad_values import iterate_mutations
from security_tests.page_forms import read_forms
from security_tests.records import TODAY
from security_tests.sync_items import prepare_item, send_item
from security_tests.transactions import discard_changes
from sync.registry import SERIALIZERS_BY_TYPE

EXAMPLES_BY_SCHEMA_TYPE = {"date": TODAY, "date-time": f"{TODAY}T12:00:00Z", "integer": 1, "number": 1, "double": 1}


def iterate_inputs(values, optional_values):
    """Like `iterate_mutations`, with each of `optional_values` added on its own."""
    yield from iterate_mutations(values)
    for name in optional_values.keys() - values.keys():
        for label, mutation in iterate_mutations({name: optional_values[name]}):
            yield label, values | mutation


def build_example(node, components):
    """Return a value of the type that the OpenAPI `node` declares, with every optional property."""
    node = node.get("allOf", [node])[0]
    if "$ref" in node:
        return build_example(components[node["$ref"].rpartition("/")[2]], components)
    if "properties" in node:
        return {name: build_example(child, components) for name, child in node["properties"].items()}
    if "items" in node:
        return [build_example(node["items"], components)]
    return EXAMPLES_BY_SCHEMA_TYPE.get(node.get("format") or node.get("type"), "Text")


def encode_query(values):
    return urlencode(values, doseq=True, errors="surrogatepass")


def test_api_queries(records, api_operations, create_api_client):
    client = create_api_client(records.admin)
    client.raise_request_exception = False

    failures = []
    for name, operation in api_operations.items():
        examples = {parameter.name: build_example(parameter.definition["schema"], {}) for parameter in operation.query}
        path = records.build_path(name.split()[1])
        for label, query in iterate_inputs(build_valid_inputs(records).get(name, {}), examples) if examples else []:
            with discard_changes():
                if client.get(f"{path}?{encode_query(query)}").status_code >= 500:
                    failures.append(f"{name} {label}")

    assert failures == []


def test_api_bodies(records, api_schema, api_operations, create_api_client):
    components = api_schema.raw_schema["components"]["schemas"]

    failures = []
    for name, operation in api_operations.items():
        content = operation.definition.raw.get("requestBody", {}).get("content", {})
        if "application/json" not in content:
            continue
        method, route = name.split()
        client = create_api_client(get_valid_actor(name, records))
        client.raise_request_exception = False
        examples = build_example(content["application/json"]["schema"], components)
        for label, body in iterate_inputs(build_valid_inputs(records).get(name, {}), examples):
            with discard_changes():
                response = client.generic(method, records.build_path(route), json.dumps(body), "application/json")
            if response.status_code >= 500:
                failures.append(f"{name} {label}")

    assert failures == []


def test_sync_items(records, create_api_client):
    clients = {caller: create_api_client(getattr(records, caller)) for caller in ("worker", "foreman")}

    failures = []
    for item_type, serializer_class in SERIALIZERS_BY_TYPE.items():
        client = clients["foreman" if "foreman" in SYNC_ITEM_ACCESS[item_type] else "worker"]
        # sync/tests/test_bad_input.py covers the fields that all types share.
        field_names = serializer_class().fields.keys() - {"id", "type", "deviceCreatedAt", "isOffline"}
        with discard_changes():
            item = prepare_item(item_type, records)
            for label, fields in iterate_mutations({name: item[name] for name in field_names & item.keys()}):
                with discard_changes():
                    if send_item(client, item | fields) == "processing_failed":
                        failures.append(f"{item_type} {label}")

    assert failures == []


@pytest.mark.parametrize("caller", ["anonymous", "admin"])
@pytest.mark.parametrize("method", ["get", "post"])
def test_web_forms(records, create_office_client, caller, method):
    client = create_office_client(getattr(records, caller))
    client.raise_request_exception = False
    forms = [form for route in WEB_ACCESS for form in read_forms(client, records.build_path(route))]
    distinct_forms = {(form.url, *form.values, *form.optional_values): form for form in forms if form.method == method}

    failures = []
    for form in distinct_forms.values():
        for label, values in iterate_inputs(form.values, form.optional_values):
            with discard_changes():
                if method == "get":
                    response = client.get(form.url, QUERY_STRING=encode_query(values))
                else:
                    # A person picker has no options until someone searches.
                    body = encode_query({"person": records.worker.id} | values)
                    response = client.post(form.url, body, "application/x-www-form-urlencoded")
            if response.status_code >= 500:
                failures.append(f"{form.url} {label}")

    assert distinct_forms
    assert failures == []
