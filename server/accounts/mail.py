from enum import StrEnum
from urllib.parse import urljoin

from django.conf import settings
from django.core.mail import send_mail
from django.urls import reverse
from django.utils import translation
from django.utils.translation import gettext as _

from accounts.models import User
from accounts.roles import Role
from common.text import convert_to_single_line


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ACCOUNT_DELETION = "account_deletion"


def send_code_mail(*, email: str, language: str, purpose: CodePurpose, code: str, lifetime_min: int) -> None:
    values = {"code": code, "minutes": lifetime_min}
    with translation.override(language):
        if purpose == CodePurpose.SIGN_IN:
            subject, code_sentence = _("Your Hourbeam sign-in code"), _("Your sign-in code is %(code)s")
        else:
            subject = _("Your code to delete your Hourbeam account")
            code_sentence = _("To delete your account, enter the code %(code)s on the account deletion page.")
        paragraphs = [
            code_sentence % values,
            _("It works once, for %(minutes)s minutes. If you did not ask for it, ignore this email.") % values,
        ]
    send_mail(subject, "\n\n".join(paragraphs), None, [email])


def send_invitation_mail(user: User) -> None:
    company_name = convert_to_single_line(user.get_company().name)
    values = {"name": user.first_name, "company": company_name, "email": user.email}
    with translation.override(user.language):
        subject = _("%(company)s invited you to Hourbeam") % values
        paragraphs = [
            _("Hi %(name)s,") % values,
            _("%(company)s uses Hourbeam for clocking in, site photos and field reports.") % values,
            _("Install the Hourbeam app and sign in with %(email)s. You do not need a password.") % values,
            *_list_store_links(),
            _describe_next_step(user),
        ]
    send_mail(subject, "\n\n".join(paragraphs), None, [str(user.email)])


def _list_store_links() -> list[str]:
    links = [
        (_("For iPhone, on the App Store:"), settings.APP_STORE_URL),
        (_("For Android, on Google Play:"), settings.GOOGLE_PLAY_URL),
    ]
    return [f"{label}\n{url}" for label, url in links if url]


def _describe_next_step(user: User) -> str:
    if user.has_role(Role.PM):
        url = urljoin(settings.PUBLIC_URL, reverse("today:index"))
        return _("To approve hours and tickets on a computer, sign in with the same address at %(url)s") % {"url": url}
    return _("Before your first shift, set up your face check in the app. It takes three selfies and needs signal.")
