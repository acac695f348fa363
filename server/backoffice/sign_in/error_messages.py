from django.utils.translation import gettext_lazy as _

ERROR_MESSAGES = {
    "code_expired": _("That code has expired. Ask for a new one."),
    "company_required": _("You have no company yet. Create one in the Hourbeam app, or ask your office for an invite."),
    "invalid_code": _("That code is not right. Check it and try again."),
    "office_role_required": _("This site is for project managers and admins. Sign in to the Hourbeam app instead."),
    "too_many_attempts": _("Too many wrong tries. Ask for a new code."),
    "too_many_codes": _("Too many codes were sent to this email. Try again in an hour, or ask an admin for a code."),
    "user_deactivated": _("Your account has been deactivated. Ask your office if this is a mistake."),
}
