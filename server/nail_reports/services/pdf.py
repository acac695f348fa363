from collections.abc import Iterator
from uuid import UUID

from django.utils import translation
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from reportlab.platypus import Flowable

from accounts.models import User
from common import pdf
from common.errors import ConflictError
from nail_reports.formatting import format_item_title, format_spacing
from nail_reports.models import NailIssue, NailItem, NailReport
from photos.models import Photo
from photos.pdf import load_captioned_photo


def render_report_pdf(*, actor: User, report_id: UUID) -> pdf.PdfFile:
    """Render a submitted report, with the current state of its issues, in the language of `actor`."""
    report = NailReport.objects.select_details().get_for_user(actor, report_id)
    if report.submitted_at is None:
        raise ConflictError("nail_report_not_submitted", f"NailReport id={report_id} has status={report.status}")

    with translation.override(actor.language):
        title = _("Nail report %(number)d") % {"number": report.number}
        submission_date = date_format(report.submitted_at.astimezone(report.company.zone_info))
        submission_time = pdf.format_timestamp(report.submitted_at, report.company.zone_info)
        return pdf.render_document(
            pdf.DocumentHeader(report.company.name, report.project.name, report.project.code, title, submission_date),
            [
                _create_summary(report, submission_time),
                *_create_item_section(report),
                *(pdf.create_section(_("Notes"), pdf.create_text(report.notes)) if report.notes else []),
                *_create_correction_section(report),
                _create_signature_block(report, submission_time),
                *pdf.create_photo_grid(_iterate_photos(report)),
            ],
        )


def get_report_photos(report: NailReport) -> dict[UUID, Photo]:
    """Return the photos of the items and of their resolutions by id, in one query."""
    item_photo_ids = [photo_id for item in report.items.all() for photo_id in item.photo_ids]
    resolution_photo_ids = [photo_id for issue in report.issues for photo_id in issue.resolution_photo_ids]
    return Photo.objects.in_bulk([*item_photo_ids, *resolution_photo_ids])


def _create_summary(report: NailReport, submission_time: str) -> Flowable:
    item_count, failed_count = len(report.items.all()), len(report.issues)
    lines = [_("Passed: %(count)d of %(total)d") % {"count": item_count - failed_count, "total": item_count}]
    if failed_count:
        corrected_count = failed_count - report.open_issue_count
        lines.append(_("Corrected: %(count)d of %(total)d") % {"count": corrected_count, "total": failed_count})
    color = pdf.TextColor.DANGER if report.open_issue_count else pdf.TextColor.SUCCESS
    return pdf.create_field_grid(
        [
            (_("Location"), report.location),
            (_("Customer"), report.project.customer_name),
            (_("Checked by"), report.author.full_name),
            (_("Date and time"), submission_time),
            (_("Result"), pdf.create_text("\n".join(lines), color=color, is_bold=True)),
        ]
    )


def _create_item_section(report: NailReport) -> list[Flowable]:
    columns = [
        pdf.Column("#", 0.5),
        pdf.Column(_("Assembly"), 2.6),
        pdf.Column(_("Fastener"), 2.6),
        pdf.Column(_("Specified spacing"), 1.15),
        pdf.Column(_("Observed spacing"), 1.15),
        pdf.Column(_("Result"), 1.05),
    ]
    rows = [_create_item_row(item) for item in report.items.all()]
    return pdf.create_section(_("Items checked"), pdf.create_table(columns, rows))


def _create_item_row(item: NailItem) -> list[pdf.Cell]:
    color = pdf.TextColor.DANGER if item.result == NailItem.Result.FAIL else pdf.TextColor.SUCCESS
    return [
        str(item.number),
        [pdf.create_text(format_item_title(item)), pdf.create_caption(item.note)],
        item.fastener,
        format_spacing(item.spec_spacing_in),
        format_spacing(item.observed_spacing_in),
        pdf.create_text(item.get_result_display(), color=color, is_bold=True),
    ]


def _create_correction_section(report: NailReport) -> list[Flowable]:
    if not report.issues:
        return []
    columns = [
        pdf.Column("#", 0.5),
        pdf.Column(_("Assembly"), 2.6),
        pdf.Column(_("Correction"), 4.9),
        pdf.Column(_("Status"), 1.05),
    ]
    rows = [_create_correction_row(report, issue) for issue in report.issues]
    return pdf.create_section(_("Failed items and corrections"), pdf.create_table(columns, rows))


def _create_correction_row(report: NailReport, issue: NailIssue) -> list[pdf.Cell]:
    if issue.resolved_at is None or issue.resolved_by is None:
        correction, color = [pdf.create_text(_("Not corrected yet"))], pdf.TextColor.DANGER
    else:
        caption = f"{issue.resolved_by.full_name} · {pdf.format_timestamp(issue.resolved_at, report.company.zone_info)}"
        correction, color = [pdf.create_text(issue.resolution_note), pdf.create_caption(caption)], pdf.TextColor.SUCCESS
    status = pdf.create_text(str(issue.status.label), color=color, is_bold=True)
    return [str(issue.item.number), format_item_title(issue.item), correction, status]


def _iterate_photos(report: NailReport) -> Iterator[pdf.CaptionedPhoto]:
    photos_by_id = get_report_photos(report)
    for item in report.items.all():
        labeled_ids = [(item.get_result_display(), photo_id) for photo_id in item.photo_ids]
        if hasattr(item, "issue"):
            labeled_ids += [(_("Correction"), photo_id) for photo_id in item.issue.resolution_photo_ids]
        for label, photo_id in labeled_ids:
            title = f"{item.number}. {format_item_title(item)}: {label}"
            yield load_captioned_photo(photos_by_id[photo_id], title=title, time_zone=report.company.zone_info)


def _create_signature_block(report: NailReport, submission_time: str) -> Flowable:
    author_caption = _("Submitted and locked %(time)s") % {"time": submission_time}
    return pdf.create_signature_block(
        _("Signatures"),
        [
            pdf.Signature(None, report.author.full_name, author_caption),
            pdf.Signature(None, _("Inspector or general contractor"), _("Name, signature and date")),
        ],
        statement=_(
            "This is the contractor's own quality record. The approved drawings govern, "
            "and it does not replace the official inspection."
        ),
    )
