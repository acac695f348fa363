import pytest
from django.test import Client

from backoffice.tests.helpers import get_text


@pytest.mark.parametrize(
    ("referrer", "expected_url"),
    [("http://testserver/office/", "http://testserver/office/"), ("https://other.example/", "/delete-account")],
)
def test_csrf_failure_links_back_to_a_local_form(referrer, expected_url):
    response = Client(enforce_csrf_checks=True).post("/delete-account", headers={"Referer": referrer})

    assert response.context["form_url"] == expected_url


def test_get_of_a_post_only_route_shows_an_error_page(create_office_client, pm):
    assert "cannot be opened directly" in get_text(create_office_client(pm).get("/office/alerts/read-all/"))


def test_htmx_request_without_a_session_returns_to_its_page_after_sign_in(create_office_client):
    headers = {"HX-Current-URL": "http://testserver/office/alerts/"}

    response = create_office_client(is_htmx=True).post("/office/alerts/read-all/", headers=headers)

    assert response["HX-Redirect"] == "/office/sign-in/?next=%2Foffice%2Falerts%2F"


def test_policy_allows_no_inline_code_and_no_framing(db, client):
    policy = client.get("/office/sign-in/")["Content-Security-Policy"]

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(policy.split("; "))
    assert "unsafe" not in policy


def test_api_request_runs_no_web_middleware(pm_browser):
    response = pm_browser.post("/sync")

    assert response.status_code == 401
    assert not hasattr(response.wsgi_request, "session")
    assert "Content-Security-Policy" not in response


@pytest.mark.parametrize(
    ("path", "status_code"), [("django_htmx/htmx-2.min.js", 200), ("today/today.css", 200), ("missing.css", 404)]
)
def test_static_files_are_served_without_collectstatic(db, client, path, status_code):
    assert client.get(f"/static/{path}").status_code == status_code


def test_unknown_path_shows_the_404_page_with_the_navigation(create_office_client, pm):
    response = create_office_client(pm).get("/office/missing/")

    assert response.status_code == 404
    assert "Page not found" in get_text(response)
    assert "Timesheets" in get_text(response)


def test_path_without_a_trailing_slash_redirects(pm_browser):
    assert pm_browser.get("/office/alerts?page=2").url == "/office/alerts/?page=2"


def test_navigation_shows_payroll_only_to_admins(create_office_client, pm, admin):
    assert ["Payroll" in create_office_client(user).get("/office/alerts/").text for user in (pm, admin)] == [
        False,
        True,
    ]


def test_unexpected_exception_shows_the_500_page(create_office_client, pm, monkeypatch):
    monkeypatch.setattr("backoffice.alerts.views.get_page", None)
    client = create_office_client(pm)
    client.raise_request_exception = False

    response = client.get("/office/alerts/")

    assert response.status_code == 500
    assert "Hourbeam had a problem" in get_text(response)
