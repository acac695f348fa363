import pytest
from rest_framework.exceptions import AuthenticationFailed

from accounts.services.users import revoke_access
from backoffice.consumers import SessionChangeConsumer


def create_consumer(client, origin="http://hourbeam.example"):
    headers = {"host": "hourbeam.example", "origin": origin, "cookie": f"sessionid={client.session.session_key}"}
    consumer = SessionChangeConsumer(dispatcher=None)
    consumer.scope = {"headers": [(name.encode(), value.encode()) for name, value in headers.items() if value]}
    return consumer


def test_session_cookie_authenticates_the_socket(pm_browser, pm):
    assert create_consumer(pm_browser).load_user() == pm


@pytest.mark.parametrize("origin", ["http://other.example", "http://hourbeam.example:81", "null", None])
def test_other_origin_is_refused(pm_browser, origin):
    with pytest.raises(AuthenticationFailed):
        create_consumer(pm_browser, origin).load_user()


def test_open_socket_is_refused_after_sign_out(pm_browser):
    consumer = create_consumer(pm_browser)
    consumer.load_user()

    pm_browser.post("/office/sign-out/")

    with pytest.raises(AuthenticationFailed):
        consumer.load_user()


def test_socket_is_refused_after_access_is_revoked(pm_browser, admin, pm):
    revoke_access(actor=admin, user_id=pm.id)

    with pytest.raises(AuthenticationFailed):
        create_consumer(pm_browser).load_user()
