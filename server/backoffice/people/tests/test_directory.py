import pytest
from django.urls import reverse
from django.utils import timezone

from accounts.tests.factories import PayRateFactory, UserFactory
from backoffice.tests.helpers import get_text
from common.tests.helpers import count_queries
from faces.services import enroll_face
from faces.tests.factories import FaceProfileFactory, create_template

URL = "/office/people/"


def list_first_names(client, **query):
    return [person.first_name for person in client.get(URL, query).context["page"]]


def test_list_has_only_active_people_of_the_company(admin_browser, company, worker, other_company_admin):
    UserFactory(company=company, deactivated_at=timezone.now())

    assert list_first_names(admin_browser) == ["Ana", "Jo"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"search": "réyes"}, ["Ana"]),
        ({"role": "foreman"}, ["Frank"]),
        ({"status": "duplicate_face"}, ["Ana"]),
        ({"status": "no_face"}, ["Frank", "Jo"]),
        ({"status": "no_pay_rate"}, ["Ana", "Jo"]),
        ({"status": "not_signed_in"}, ["Ana", "Frank"]),
        ({"status": "deactivated"}, ["Sam"]),
        ({"project": "invalid", "page": "x"}, ["Ana", "Frank", "Jo"]),
    ],
)
def test_list_is_filtered(admin_browser, company, worker, foreman, query, expected):
    UserFactory(company=company, deactivated_at=timezone.now())
    FaceProfileFactory(user=worker, duplicate_of=foreman)
    PayRateFactory(user=foreman)

    assert list_first_names(admin_browser, **query) == expected


def test_list_is_filtered_by_project(admin_browser, project):
    assert list_first_names(admin_browser, project=project.id) == ["Ana", "Frank"]


def test_admin_sees_pay_and_consent(admin_browser, worker):
    PayRateFactory(user=worker, hourly_rate_cents=3125)
    versions = {"model_version": 1, "consent_version": 1, "consent_language": "es"}
    enroll_face(actor=worker, user_id=worker.id, template_vector=create_template(), sample_count=3, **versions)

    text = get_text(admin_browser.get(f"{URL}{worker.id}/"))

    assert "$31.25 per hour" in text
    assert "Version 1, Español" in text


@pytest.mark.parametrize("path", ["", "{id}/"])
def test_pm_sees_neither_pay_nor_duplicate_faces(create_office_client, pm, worker, foreman, path):
    PayRateFactory(user=worker, hourly_rate_cents=3125)
    FaceProfileFactory(user=worker, duplicate_of=foreman)

    text = get_text(create_office_client(pm).get(URL + path.format(id=worker.id)))

    assert "Ana Reyes" in text
    assert "31.25" not in text
    assert "Duplicate face" not in text


def test_person_page_links_to_the_time_card(pm_browser, worker):
    assert reverse("timesheets:time_card", args=[worker.id]) in pm_browser.get(f"{URL}{worker.id}/").text


def test_list_query_count_is_constant(admin_browser, company, project, worker):
    initial_count = count_queries(admin_browser, URL)
    for person in UserFactory.create_batch(60, company=company):
        project.assigned_users.add(person)
        PayRateFactory(user=person)
        FaceProfileFactory(user=person, duplicate_of=worker)

    assert count_queries(admin_browser, URL) == initial_count
