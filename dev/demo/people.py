from rest_framework.authtoken.models import Token

from accounts.roles import Role
from accounts.services.pay_rates import set_pay_rate
from accounts.services.users import create_user
from dev.demo.company import DemoCompany, read_json

# First name, last name, role, trade, hourly rate in cents.
EMPLOYEES = [
    ("Priya", "Nair", Role.PM, "Project manager", 5200),
    ("Frank", "Doyle", Role.FOREMAN, "Carpenter", 4200),
    ("Rosa", "Delgado", Role.FOREMAN, "Drywall finisher", 4000),
    ("Ana", "Reyes", Role.WORKER, "Carpenter", 3250),
    ("Marcus", "Bell", Role.WORKER, "Carpenter", 3400),
    ("Luis", "Ortega", Role.WORKER, "Laborer", 2400),
    ("Dana", "Whitt", Role.WORKER, "Electrician", 3850),
    ("Tom", "Novak", Role.WORKER, "Equipment operator", 3600),
    ("Iris", "Chen", Role.WORKER, "Apprentice carpenter", 2250),
    ("Sam", "Okafor", Role.WORKER, "Drywall installer", 2900),
    ("Guadalupe", "Hernández Villanueva", Role.WORKER, "Painter", 2800),
    ("Eli", "Brandt", Role.WORKER, "Laborer", 2300),
]
FIRST_NAMES_WITHOUT_EMAIL = {"Luis", "Guadalupe"}


def seed_people(demo: DemoCompany) -> None:
    for number, (first_name, last_name, role, trade, hourly_rate_cents) in enumerate(EMPLOYEES, start=101):
        user = create_user(
            actor=demo.admin,
            first_name=first_name,
            last_name=last_name,
            email=None if first_name in FIRST_NAMES_WITHOUT_EMAIL else f"{first_name.lower()}@ridgeline.example",
            phone=f"(303) 555-0{number}",
            role=role,
            trade=trade,
            employee_number=str(number),
        )
        set_pay_rate(actor=demo.admin, user_id=user.id, hourly_rate_cents=hourly_rate_cents)
        demo.users_by_first_name[first_name] = user

    demo.company.users.update(is_invitation_pending=False)
    for login in read_json("demo/logins.json"):
        Token.objects.create(key=login["token"], user=demo.company.users.get(email=login["email"]))
