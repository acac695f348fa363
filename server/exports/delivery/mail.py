from smtplib import SMTPDataError, SMTPRecipientsRefused
from urllib.parse import urlsplit

from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import translation
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from common.text import convert_to_single_line
from exports.delivery.message import Attachment, Message
from exports.errors import ErrorCode, ExportError


def send_by_email(address: str, message: Message) -> None:
    with translation.override(message.language):
        title, paragraphs = _describe_export(message.attachment) if message.attachment else _describe_test()
    email = EmailMessage(
        subject=f"{convert_to_single_line(message.company_name)}: {title}",
        body="\n\n".join(paragraphs),
        to=[address],
        # A mailbox can recognize a repeated attempt by this id.
        headers={"Message-ID": f"<{message.id}@{urlsplit(settings.PUBLIC_URL).hostname}>"},
    )
    if message.attachment:
        # With a text type, Django and mail servers may re-encode the file, and its SHA-256 would no longer match.
        email.attach(message.attachment.export.file_name, message.attachment.content, "application/octet-stream")

    try:
        email.send()
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        raise ExportError(ErrorCode.MAIL_REFUSED) from error
    except OSError as error:
        raise ExportError(ErrorCode.MAIL_UNAVAILABLE) from error


def _describe_test() -> tuple[str, list[str]]:
    return _("Hourbeam test delivery"), [_("Hourbeam will send export files to this address. This is only a test.")]


def _describe_export(attachment: Attachment) -> tuple[str, list[str]]:
    export = attachment.export
    values = {
        "target": export.get_target_display(),
        "start": date_format(export.period_start),
        "end": date_format(export.period_end),
        "hash": export.sha256,
    }
    paragraphs = [_("The file from Hourbeam is attached. Import it only once.")]
    if count := export.held_worker_count:
        template = ngettext(
            "Hours of %(count)s person are held back. They will be in a later file.",
            "Hours of %(count)s people are held back. They will be in a later file.",
            count,
        )
        paragraphs.append(template % {"count": count})
    if attachment.manual_adjustment_count:
        paragraphs.append(
            _("Some negative adjustments are not in the file. Hourbeam's Payroll page lists them for entry by hand.")
        )
    paragraphs.append(_("File checksum (SHA-256): %(hash)s") % values)
    return _("%(target)s, %(start)s to %(end)s") % values, paragraphs
