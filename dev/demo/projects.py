from decimal import Decimal

from dev.demo.company import DemoCompany, read_json
from projects.services import create_cost_code, create_project

COST_CODES = {
    "01-500": "Site cleanup",
    "06-100": "Framing",
    "06-160": "Sheathing",
    "09-250": "Drywall",
    "09-900": "Painting",
    "26-050": "Electrical rough-in",
    "31-200": "Earthwork",
}


def seed_projects(demo: DemoCompany) -> None:
    for project in read_json("demo/projects.json"):
        demo.projects_by_code[project["code"]] = create_project(
            actor=demo.admin,
            name=project["name"],
            code=project["code"],
            site_lat=project["siteLat"],
            site_lng=project["siteLng"],
            radius_m=project["radiusM"],
            customer_name=project["customerName"],
            customer_email=project["customerEmail"],
            labor_markup_percent=Decimal(15),
            material_markup_percent=Decimal(10),
            equipment_markup_percent=Decimal(10),
            assigned_user_ids=[demo.users_by_first_name[first_name].id for first_name in project["crew"]],
        )

    for code, name in COST_CODES.items():
        demo.cost_codes_by_name[name] = create_cost_code(actor=demo.pm, code=code, name=name)
