import pytest

from common.tests.helpers import count_queries
from projects.tests.factories import ProjectFactory
from tickets.tests.factories import RateClassFactory, build_labor, build_material, create_ticket

STATUSES = ["draft", "submitted", "signed", "approved", "rejected"]


def list_statuses(client, **query):
    return [ticket["status"] for ticket in client.get("/tickets", query).json()["results"]]


def test_workers_list_drafts_and_foremen_every_ticket_of_their_projects(create_api_client, project, worker, foreman):
    for status in STATUSES:
        create_ticket(project, status)
    create_ticket(ProjectFactory(company=project.company))

    assert list_statuses(create_api_client(worker)) == ["draft"]
    assert list_statuses(create_api_client(foreman)) == STATUSES[::-1]


def test_the_list_filters_by_project_and_status(create_api_client, project, pm):
    create_ticket(project)
    create_ticket(project, "signed")
    create_ticket(ProjectFactory(company=project.company), "signed")

    assert list_statuses(create_api_client(pm), projectId=project.id, status="signed") == ["signed"]


@pytest.mark.parametrize("url", ["/tickets", "/tickets/recent"])
def test_a_list_makes_a_constant_number_of_queries(create_api_client, project, pm, url):
    client = create_api_client(pm)
    RateClassFactory(company=project.company)
    create_ticket(project)
    query_count = count_queries(client, url)
    for status in STATUSES:
        create_ticket(project, status, lines=[build_labor(pm)])

    assert count_queries(client, url) == query_count


def test_approval_applies_the_chosen_rate_class_and_markup(create_api_client, project, worker, pm):
    line = build_labor(worker, "2")
    ticket = create_ticket(project, "signed", lines=[line])
    rate_class = RateClassFactory(company=project.company, name="Overtime", hourly_rate_cents=10000)
    body = {"rateClassIds": [{"lineId": line.id, "rateClassId": rate_class.id}], "laborMarkupPercent": 15}

    approved = create_api_client(pm).post(f"/tickets/{ticket.id}/approve", body).json()

    assert (approved["status"], approved["decidedByName"]) == ("approved", "Priya Nair")
    assert approved["pricing"]["grandTotalCents"] == 23000


def test_a_foreman_cannot_read_billing_rates(create_api_client, project, foreman):
    client = create_api_client(foreman)

    assert client.get(f"/tickets/{create_ticket(project, 'approved').id}").json()["pricing"] is None
    assert client.get("/rate-classes").status_code == 403


def test_options_offer_each_recent_material_once_at_its_latest_price(create_api_client, project, foreman):
    create_ticket(project, "signed", lines=[build_material("Rebar", unit_cost_cents=900)])
    create_ticket(project, lines=[build_material("rebar", unit_cost_cents=950)])
    create_ticket(ProjectFactory(), lines=[build_material("Another company's item")])

    options = create_api_client(foreman).get("/tickets/options", {"projectId": project.id}).json()

    assert [(line["item"], line["unitCostCents"]) for line in options["recentMaterials"]] == [("rebar", 950)]


def test_a_pm_creates_and_prices_a_rate_class(create_api_client, pm):
    client = create_api_client(pm)
    rate_class = client.post("/rate-classes", {"name": "Laborer"}).json()

    client.patch(f"/rate-classes/{rate_class['id']}", {"hourlyRateCents": 5200})

    assert client.get("/rate-classes").json()["results"] == [rate_class | {"hourlyRateCents": 5200}]


def test_rate_class_names_are_unique_ignoring_case(create_api_client, pm):
    RateClassFactory(company=pm.company, name="Laborer")

    response = create_api_client(pm).post("/rate-classes", {"name": "LABORER"})

    assert (response.status_code, response.json()["fields"]) == (409, {"name": "rate_class_in_use"})
