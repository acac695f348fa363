"""Generated valid and invalid requests get no 500 and no response outside openapi.yaml."""

import os

import hypothesis
import pytest
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from rest_framework.authtoken.models import Token
from schemathesis import GenerationMode, checks

from security_tests.api_requests import build_valid_inputs, get_valid_actor
from security_tests.transactions import discard_changes

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 5))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def wsgi_application():
    """Keep the connection, and with it the test's transaction, open between requests, as Django's test client does."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield WSGIHandler()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def check_case(records, wsgi_application):
    def call_and_validate(case):
        parameters = records.get_path_parameters(case.path)
        case.path_parameters = {name: str(value) for name, value in (parameters | {"id": parameters["pk"]}).items()}
        case.query, case.body = insert_record_ids(case.query, records), insert_record_ids(case.body, records)
        with discard_changes():
            token = Token.objects.create(user=get_valid_actor(case.operation.label, records))
            response = case.call(app=wsgi_application, headers={"Authorization": f"Token {token.key}"})
        case.validate_response(response, checks=CHECKS)
        # /sync reports an unexpected exception in the item's result.
        assert b"processing_failed" not in response.content

    return call_and_validate


def insert_record_ids(node, records):
    """Replace generated ids, which would all get a 404."""
    ids = {
        "projectId": records.project.id,
        "userId": records.worker.id,
        "costCodeId": records.cost_code.id,
        "entryId": records.entry.id,
        "ticketId": records.draft_ticket.id,
        "photoId": records.photo.id,
        "issueId": records.nail_issue.id,
        "rateClassId": records.rate_class.id,
    }
    if isinstance(node, list):
        return [insert_record_ids(child, records) for child in node]
    if isinstance(node, dict):
        return {key: str(ids[key]) if key in ids else insert_record_ids(child, records) for key, child in node.items()}
    return node


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
def test_responses_to_valid_requests_match_the_schema(api_operations, records, check_case, subtests):
    valid_inputs = build_valid_inputs(records)

    for name, operation in api_operations.items():
        valid_input = valid_inputs.get(name, {})
        with subtests.test(name):
            if any(body.media_type == "application/json" for body in operation.body):
                check_case(operation.Case(body=valid_input))
            else:
                check_case(operation.Case(query=valid_input))


@pytest.mark.parametrize("mode", GenerationMode)
def test_responses_to_generated_requests_match_the_schema(api_operations, check_case, subtests, mode):
    for name, operation in api_operations.items():
        if not operation.body and not operation.query:
            continue

        @hypothesis.seed(0)
        @hypothesis.settings(
            max_examples=EXAMPLE_COUNT,
            deadline=None,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=list(hypothesis.HealthCheck),
        )
        @hypothesis.given(operation.as_strategy(generation_mode=mode))
        def check_generated_case(case):
            check_case(case)

        with subtests.test(name):
            check_generated_case()
