from projects.tests.factories import CostCodeFactory


def test_worker_reads_the_cost_code_that_a_pm_created(pm, worker, create_api_client):
    CostCodeFactory(name="Another company's code")

    cost_code = create_api_client(pm).post("/cost-codes", {"code": "03-300", "name": "Concrete"}).json()

    assert create_api_client(worker).get("/cost-codes").json()["results"] == [cost_code]


def test_cost_code_is_unique_in_the_company(company, pm, create_api_client):
    CostCodeFactory(company=company, code="03-300")

    response = create_api_client(pm).post("/cost-codes", {"code": "03-300", "name": "Concrete"})

    assert response.json()["fields"] == {"code": "cost_code_in_use"}


def test_deactivated_cost_code_leaves_the_active_list(company, pm, create_api_client):
    cost_code = CostCodeFactory(company=company)

    create_api_client(pm).patch(f"/cost-codes/{cost_code.id}", {"isActive": False})

    assert create_api_client(pm).get("/cost-codes", {"isActive": True}).json()["results"] == []
