import math
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import uuid4

import time_machine

from accounts.models import Weekday
from dev.demo.company import DemoCompany, read_json
from dev.demo.photos import create_demo_photo
from tickets.models import Ticket
from tickets.services.drafts import create_ticket, submit_ticket
from tickets.services.lines import LineInput, save_line
from tickets.services.pricing import approve_ticket, reject_ticket
from tickets.services.rate_classes import create_rate_class
from tickets.services.signing import SignedContent, sign_ticket
from tickets.strokes import Strokes

HOURLY_RATES_CENTS = {
    "Apprentice carpenter": 4800,
    "Carpenter": 6800,
    "Drywall finisher": 7200,
    "Drywall installer": 6200,
    "Electrician": 8800,
    "Equipment operator": 7800,
    "Foreman": 8250,
    "Laborer": 5200,
    "Painter": 6000,
}
# By project code: the foreman's first name and the customer's representative.
SIGNERS = {"OAK": ("Frank", "Morgan Ellis"), "CCC": ("Rosa", "Helen Park"), "LEA": ("Frank", "Victor Amado")}
REJECTION_REASON = "Moving our own lumber is part of the contract. Bill the forklift only."
WRITING_TIME = time(15, 45)


@dataclass(frozen=True)
class DemoTicket:
    # 1 is the last workday before today.
    age_in_workdays: int
    project_code: str
    status: str
    description: str
    hours_by_first_name: dict[str, str]
    # Item, quantity, unit, cents.
    materials: list[tuple[str, str, str, int]] = field(default_factory=list)
    # Item, hours, cents.
    equipment: list[tuple[str, str, int]] = field(default_factory=list)
    photo_scenes: list[str] = field(default_factory=list)


TICKETS = [
    DemoTicket(
        13,
        "OAK",
        "approved",
        "Sister the joists that the plumber cut in unit 102",
        {"Ana": "5", "Iris": "5"},
        materials=[("2x10, 12 ft", "6", "each", 2340), ("Structural screws", "2", "boxes", 3895)],
    ),
    DemoTicket(
        11,
        "LEA",
        "approved",
        "Dig out a buried footing that is not on the drawings",
        {"Tom": "6.5"},
        materials=[("Road base", "8.5", "tons", 3200)],
        equipment=[("Excavator", "6.5", 14500)],
        photo_scenes=["trench"],
    ),
    DemoTicket(
        8,
        "CCC",
        "approved",
        "Replace drywall in exam room 3 after the sprinkler leak",
        {"Rosa": "4", "Sam": "6", "Guadalupe": "3"},
        materials=[("5/8 in Type X drywall", "9", "sheets", 1875)],
        photo_scenes=["drywall"],
    ),
    DemoTicket(
        6, "OAK", "rejected", "Move lumber for crane access", {"Luis": "4"}, equipment=[("Forklift", "2", 8000)]
    ),
    DemoTicket(
        4,
        "OAK",
        "approved",
        "Add blocking for grab bars, level 2",
        {"Ana": "3", "Marcus": "3"},
        materials=[("2x8, 8 ft", "8", "each", 1050)],
    ),
    DemoTicket(
        3,
        "OAK",
        "signed",
        "Reframe the opening at unit 204 for a wider door",
        {"Ana": "4", "Marcus": "6", "Tom": "2"},
        materials=[("LVL header", "7.5", "ft", 1290), ("2x6 stud", "6", "each", 845)],
        equipment=[("Scissor lift", "1.75", 3333)],
        photo_scenes=["framing"],
    ),
    DemoTicket(
        2,
        "OAK",
        "submitted",
        "Move two outlets for the owner's kitchen change",
        {"Dana": "2.5"},
        materials=[("12/2 cable", "45", "ft", 92)],
    ),
    DemoTicket(
        1,
        "OAK",
        "draft",
        "Patch slab at stair 2 after plumbing change",
        {"Ana": "3.5", "Marcus": "2"},
        materials=[("Concrete mix", "3", "bags", 1250)],
        equipment=[("Mixer", "2", 4000)],
    ),
]


def seed_tickets(demo: DemoCompany) -> None:
    for name, hourly_rate_cents in HOURLY_RATES_CENTS.items():
        create_rate_class(actor=demo.pm, name=name, hourly_rate_cents=hourly_rate_cents)

    for demo_ticket in TICKETS:
        work_date = _get_workday(demo, demo_ticket.age_in_workdays)
        written_at = datetime.combine(work_date, WRITING_TIME, demo.company.zone_info)
        with time_machine.travel(written_at.timestamp()):
            ticket = _write_ticket(demo, demo_ticket, written_at)
            if demo_ticket.status == Ticket.Status.SUBMITTED:
                submit_ticket(actor=ticket.author, ticket_id=ticket.id)
            elif demo_ticket.status != Ticket.Status.DRAFT:
                _sign_ticket(ticket, written_at)

        with time_machine.travel((written_at + timedelta(hours=17)).timestamp()):
            if demo_ticket.status == Ticket.Status.APPROVED:
                approve_ticket(actor=demo.pm, ticket_id=ticket.id)
            elif demo_ticket.status == Ticket.Status.REJECTED:
                reject_ticket(actor=demo.pm, ticket_id=ticket.id, reason=REJECTION_REASON)


def _get_workday(demo: DemoCompany, age_in_workdays: int) -> date:
    days = (demo.today - timedelta(days=age) for age in range(1, 30))
    return [day for day in days if day.isoweekday() <= Weekday.FRIDAY][age_in_workdays - 1]


def _write_ticket(demo: DemoCompany, demo_ticket: DemoTicket, written_at: datetime) -> Ticket:
    project = demo.projects_by_code[demo_ticket.project_code]
    foreman = demo.users_by_first_name[SIGNERS[project.code][0]]
    photos = [
        create_demo_photo(user=foreman, project=project, taken_at=written_at, scene=scene, category="after")
        for scene in demo_ticket.photo_scenes
    ]
    ticket = create_ticket(
        actor=foreman,
        project_id=project.id,
        date=written_at.date(),
        description=demo_ticket.description,
        photo_ids=[photo.id for photo in photos],
    )

    for first_name, hours in demo_ticket.hours_by_first_name.items():
        worker = demo.users_by_first_name[first_name]
        line = LineInput(uuid4(), "labor", worker.full_name, Decimal(hours), worker_id=worker.id, trade=worker.trade)
        save_line(actor=worker, ticket_id=ticket.id, line=line)
    for item, quantity, unit, cents in demo_ticket.materials:
        line = LineInput(uuid4(), "material", item, Decimal(quantity), unit, cents)
        save_line(actor=foreman, ticket_id=ticket.id, line=line)
    for item, hours, cents in demo_ticket.equipment:
        line = LineInput(uuid4(), "equipment", item, Decimal(hours), unit_cost_cents=cents)
        save_line(actor=foreman, ticket_id=ticket.id, line=line)
    ticket.refresh_from_db()
    return ticket


def _sign_ticket(ticket: Ticket, signed_at: datetime) -> None:
    statement = read_json("../locales/en/tickets.json")["signature"]["statement"]
    lines = [LineInput.from_line(line) for line in ticket.lines.all()]
    signer_name = SIGNERS[ticket.project.code][1]
    sign_ticket(
        actor=ticket.author,
        ticket_id=ticket.id,
        content=SignedContent(ticket.date, ticket.description, lines, ticket.photo_ids, ticket.total_cents, statement),
        signer_name=signer_name,
        strokes=_create_strokes(signer_name),
        signed_at=signed_at,
    )


def _create_strokes(name: str) -> Strokes:
    """Draw each word as a row of slanted loops, one per letter."""
    strokes: Strokes = [[]]
    for letter_index, letter in enumerate(name):
        if letter == " ":
            strokes.append([])
            continue
        loop_height = 70 if letter.isupper() or letter in "dklt" else 14 + ord(letter) % 4 * 5
        for step in range(12):
            angle = step / 12 * math.tau
            height = loop_height * (1 - math.cos(angle)) / 2
            x = (letter_index + step / 12) * 22 + math.sin(angle) * loop_height / 7 + height * 0.35
            strokes[-1].append([round(x), round(-height - letter_index)])
    return strokes
