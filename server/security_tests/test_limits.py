import asyncio
import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.conf import settings

from common.tests.helpers import get_error
from common.throttling import AddressThrottle, UserThrottle
from config.asgi import application


def post_over_asgi(headers, body_chunks=()):
    """Return the status and error code of a request whose body never ends."""

    async def send_request():
        scope = {"type": "http", "method": "POST", "path": "/sync", "headers": list(headers.items())}
        communicator = ApplicationCommunicator(application, scope)
        for chunk in body_chunks:
            await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
        start, body = await communicator.receive_output(timeout=10), await communicator.receive_output(timeout=10)
        await communicator.wait(timeout=10)
        return start["status"], json.loads(body["body"])["code"]

    return asyncio.run(send_request())


def list_unbounded_fields(node, path):
    if not isinstance(node, dict):
        return []
    is_free_text = (
        node.get("type") == "string"
        and not node.keys() & {"enum", "pattern"}
        and node.get("format") in (None, "email", "uri")
    )
    is_unbounded = (is_free_text or node.get("type") == "array") and not node.keys() & {"maxLength", "maxItems"}
    nested_paths = [nested for key, child in node.items() for nested in list_unbounded_fields(child, f"{path}.{key}")]
    return [path, *nested_paths] if is_unbounded else nested_paths


@pytest.fixture
def limit_rates_to_two(monkeypatch):
    for throttle_class in (AddressThrottle, UserThrottle):
        monkeypatch.setattr(throttle_class, "rate", "2/hour", raising=False)


@pytest.mark.parametrize(
    ("content_type", "max_bytes"),
    [(b"application/json", settings.MAX_BODY_BYTES), (b"image/jpeg", settings.MAX_FILE_BODY_BYTES)],
)
def test_an_oversized_body_is_refused_before_it_arrives(content_type, max_bytes):
    headers = {b"content-type": content_type, b"content-length": b"%d" % (max_bytes + 1)}

    assert post_over_asgi(headers) == (413, "body_too_large")


def test_a_chunked_body_is_refused_once_it_exceeds_the_limit():
    assert post_over_asgi({}, [b" " * settings.MAX_BODY_BYTES, b" "]) == (413, "body_too_large")


def test_every_text_and_list_in_a_request_body_has_a_maximum_length(api_schema):
    components = api_schema.raw_schema["components"]["schemas"]
    request_components = {name: component for name, component in components.items() if name.endswith("Request")}
    # This one describes a response.
    del request_components["CorrectionRequest"]

    assert list_unbounded_fields(request_components, "") == []


@pytest.mark.parametrize("depth", [101, 5000], ids=["past the nesting limit", "past the recursion limit"])
def test_deeply_nested_json_is_refused(create_api_client, depth):
    response = create_api_client().post("/auth/code", "[" * depth + "]" * depth, content_type="application/json")

    assert get_error(response) == (400, "nesting_too_deep")


def test_a_query_with_too_many_parameters_is_refused(create_api_client, worker):
    assert get_error(create_api_client(worker).get("/users?" + "a=1&" * 1001)) == (400, "invalid_input")


def test_an_error_does_not_echo_a_long_value(create_api_client):
    response = create_api_client().post("/auth/code", {"email": "ana@example.com", "language": "x" * 100_000})

    assert len(response.content) < 2000


def test_sixty_people_can_sign_in_from_one_address_with_three_typos_each(create_api_client):
    client = create_api_client()

    assert {client.post("/auth/verify", {"code": "123456"}).status_code for _ in range(60 * 5)} == {400}


@pytest.mark.usefixtures("limit_rates_to_two")
class TestRateLimits:
    def test_a_varying_forwarded_address_does_not_evade_the_limit(self, create_api_client):
        client = create_api_client()

        responses = [client.post("/auth/verify", headers={"X-Forwarded-For": f"192.0.2.{index}"}) for index in range(3)]

        assert get_error(responses[-1]) == (429, "throttled")
        assert "Retry-After" in responses[-1]

    def test_the_api_and_the_web_share_the_limit_of_an_address(self, create_api_client, client):
        create_api_client().post("/auth/verify")

        responses = [client.post("/office/sign-in/") for _ in range(2)]

        assert [response.status_code for response in responses] == [200, 429]
        assert "Wait a minute" in responses[-1].text

    def test_each_user_at_one_address_has_their_own_limit(self, create_api_client, worker, foreman):
        responses = [create_api_client(user).get("/me") for user in (worker, worker, worker, foreman)]

        assert [response.status_code for response in responses] == [200, 200, 429, 200]

    def test_a_signed_in_browser_is_limited(self, create_office_client, pm):
        browser = create_office_client(pm)

        assert [browser.get("/office/alerts/").status_code for _ in range(3)] == [200, 200, 429]

    def test_health_has_no_limit(self, create_api_client):
        assert {create_api_client().get("/health").status_code for _ in range(3)} == {200}
