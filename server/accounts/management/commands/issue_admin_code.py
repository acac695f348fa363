from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User
from accounts.roles import Role
from accounts.services.sign_in import issue_office_code, normalize_email


class Command(BaseCommand):
    help = "Print a single-use office code for an admin who cannot receive email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("admin", help="The admin's email address or user id")

    def handle(self, *args: Any, **options: Any) -> None:
        identifier = normalize_email(options["admin"])
        admins = User.objects.filter_active().filter(role=Role.ADMIN)
        admin = next((user for user in admins if identifier in (user.email, str(user.id))), None)
        if admin is None:
            lines = [f"{user.id}  {user.full_name}  {user.email or ''}" for user in admins]
            raise CommandError("\n".join([f"No active admin matches {identifier!r}. Active admins:", *lines]))

        issued_code = issue_office_code(actor=admin, user_id=admin.id)
        self.stdout.write(f"{issued_code.code} (valid until {issued_code.expires_at:%Y-%m-%d %H:%M %Z})")
