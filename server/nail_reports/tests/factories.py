from decimal import Decimal
from uuid import uuid4

import factory
from django.utils import timezone

from nail_reports.services.issues import resolve_issue
from nail_reports.services.reports import save_draft, submit_report
from photos.tests.factories import PhotoFactory


class ItemContentFactory(factory.DictFactory):
    id = factory.LazyFunction(uuid4)
    assembly = "wall"
    spacing_type = "edge"
    fastener = "8d common"
    spec_spacing_in = Decimal(6)
    observed_spacing_in = Decimal(6)
    result = "pass"
    note = ""
    photo_ids = factory.LazyFunction(list)


class ReportContentFactory(factory.DictFactory):
    location = "Level 2, grid C4"
    notes = ""
    items = factory.LazyFunction(lambda: [ItemContentFactory()])


def create_failed_item(project, author, **fields):
    photo = PhotoFactory(project=project, user=author, has_original=True)
    return ItemContentFactory(**{"observed_spacing_in": Decimal(8), "result": "fail", "photo_ids": [photo.id]} | fields)


def create_draft_report(project, author, **fields):
    content = ReportContentFactory(project_id=project.id, **fields)
    return save_draft(actor=author, report_id=uuid4(), content=content, saved_at=timezone.now())


def create_submitted_report(project, author, *, submitted_at=None, **fields):
    content = ReportContentFactory(project_id=project.id, **fields)
    return submit_report(actor=author, report_id=uuid4(), content=content, submitted_at=submitted_at or timezone.now())


def create_open_issue(project, author, *, opened_at=None):
    items = [create_failed_item(project, author)]
    return create_submitted_report(project, author, submitted_at=opened_at, items=items).issues[0]


def create_resolved_issue(project, author, *, opened_at=None, note="Added nails at 3 in"):
    issue = create_open_issue(project, author, opened_at=opened_at)
    photo = PhotoFactory(project=project, user=author, has_original=True)
    return resolve_issue(actor=author, issue_id=issue.id, note=note, photo_ids=[photo.id], resolved_at=timezone.now())
