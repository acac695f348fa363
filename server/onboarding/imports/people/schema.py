from django.core.files import File

from onboarding.imports import cell_parsers
from onboarding.imports.columns import Column, TableSchema
from onboarding.imports.files.tables import Row, Table, read_table
from onboarding.imports.plans import check_unique_column

EMPLOYEE_NUMBER_HEADERS = [
    *(f"{noun} {suffix}" for noun in ["Employee", "Emp", "Payroll"] for suffix in ["number", "num", "no", "ID"]),
    *(f"{prefix} {noun}" for prefix in ["Número", "Núm", "No", "ID"] for noun in ["de empleado", "empleado"]),
]

PEOPLE_SCHEMA = TableSchema(
    columns=[
        Column("first_name", ["First name", "First", "Given name", "Employee first name", "Nombres", "Primer nombre"]),
        Column("last_name", ["Last name", "Last", "Surname", "Employee last name", "Apellido", "Apellidos"]),
        Column("name", ["Name", "Full name", "Employee name", "Employee", "Nombre", "Nombre completo", "Empleado"]),
        Column(
            "email",
            ["Email", "Email address", "Work email", "Correo", "Correo electrónico"],
            cell_parsers.parse_email,
            max_length=254,
        ),
        Column(
            "phone",
            ["Phone", "Phone number", "Mobile", "Mobile phone", "Cell", "Cell phone", "Teléfono", "Celular"],
            max_length=30,
        ),
        Column("role", ["Role", "Rol"], cell_parsers.parse_role),
        Column("trade", ["Trade", "Craft", "Job title", "Position", "Oficio", "Puesto"]),
        Column("employee_number", EMPLOYEE_NUMBER_HEADERS, max_length=30),
        Column("language", ["Language", "Preferred language", "Idioma"], cell_parsers.parse_language),
        Column(
            "hourly_rate_cents",
            [
                "Pay rate",
                "Hourly rate",
                "Hourly pay",
                "Hourly wage",
                "Rate",
                "Wage",
                "Pago por hora",
                "Tarifa por hora",
            ],
            cell_parsers.parse_hourly_rate_cents,
        ),
        Column(
            "projects",
            ["Projects", "Project", "Job numbers", "Job number", "Proyectos", "Proyecto", "Obras", "Obra"],
            max_length=1000,
        ),
        Column("is_active", ["Active", "Status", "Employee status", "Activo"], cell_parsers.parse_active_status),
    ],
    required_key_sets=[{"first_name", "last_name"}, {"name"}],
    template_headers_by_language={
        "en": [
            *("First name", "Last name", "Employee number", "Email", "Phone"),
            *("Role", "Trade", "Language", "Pay rate", "Projects"),
        ],
        "es": [
            *("Nombre", "Apellido", "Número de empleado", "Correo electrónico", "Teléfono"),
            *("Rol", "Oficio", "Idioma", "Pago por hora", "Proyectos"),
        ],
    },
)


def read_people_table(file: File) -> Table:
    """Read `file` so that each valid row has `first_name` and `last_name` values."""
    table = read_table(file, PEOPLE_SCHEMA)
    for row in table.rows:
        _resolve_name(table, row)
    check_unique_column(table, "employee_number")
    check_unique_column(table, "email")
    return table


def _resolve_name(table: Table, row: Row) -> None:
    if "last_name" in table.headers_by_key:
        # Beside a last name column, "Name" and "Nombre" mean the first name.
        first_name_key = "first_name" if "first_name" in table.headers_by_key else "name"
        table.require_cell(row, first_name_key)
        table.require_cell(row, "last_name")
        if first_name_key in row.values:
            row.values["first_name"] = row.values[first_name_key]
        return

    table.require_cell(row, "name")
    if full_name := row.values.get("name"):
        names = [name.strip() for name in reversed(full_name.split(","))] if "," in full_name else full_name.split()
        if len(names) == 2 and all(names):
            row.values["first_name"], row.values["last_name"] = names
        else:
            table.add_error(row, "name", "ambiguous_full_name")
