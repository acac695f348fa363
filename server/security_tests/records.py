from datetime import timedelta
from hashlib import sha256
from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.roles import Role
from accounts.services.sign_in import issue_office_code
from accounts.tests.factories import CompanyFactory, OvertimeRuleFactory, UserFactory
from alerts.models import AlertType
from alerts.services import create_default_rules
from alerts.tests.factories import AlertFactory
from exports.models import Export, ManualAdjustment
from exports.tests.helpers import FIRST_MONDAY, create_shift, export_week
from faces.tests.factories import FaceProfileFactory
from nail_reports.tests.factories import create_draft_report, create_open_issue, create_submitted_report
from photos.tests.factories import ARROW, PhotoFactory
from projects.tests.factories import CostCodeFactory, ProjectFactory
from sync.services.batches import process_batch
from sync.tests.phone import Phone
from tickets.tests.factories import RateClassFactory, create_ticket
from timekeeping.models import CorrectionRequest
from timekeeping.tests.helpers import create_entry

TODAY = "2026-10-07"
# Part of the names and notes of the company's records, so that a response can be searched for them.
PRIVATE_TEXT = "Confidential"
PAYROLL_INTEGRATION = {"target": "payroll", "format": "csv", "destination": "email", "email": "payroll@example.com"}


class Records:
    """A company with one record of each kind, and a user for each kind of caller."""

    def __init__(self):
        self.company = CompanyFactory(name=PRIVATE_TEXT)
        self._create_users()
        self._create_settings()
        self._create_time_records()
        self._create_field_records()
        self._create_exports()
        self._create_other_company()

    def get_path_parameters(self, route):
        records = {
            ("projects", "project_id"): self.project,
            ("users", "face-profiles", "timesheets", "user_id"): self.worker,
            ("time-entries", "entry_id"): self.entry,
            ("cost-codes", "cost_code_id"): self.cost_code,
            ("rate-classes", "rate_class_id"): self.rate_class,
            ("alerts", "alert_id"): self.alert,
            ("alert-rules", "rule_id"): self.project_alert_rule,
            ("overtime-rules",): self.overtime_rule,
            ("photos", "photo_id"): self.photo,
            ("tickets", "ticket_id"): self.signed_ticket,
            ("nail-reports", "report_id"): self.nail_report,
            ("nail-issues", "issue_id"): self.nail_issue,
            ("exports", "export_id"): self.payroll_export,
            ("adjustment_id",): self.adjustment,
            ("rejected-items", "rejection_id"): self.rejection,
            ("correction-requests", "request_id"): self.correction_request,
        }
        ids = {name: record.pk for names, record in records.items() for name in names}
        if "/overtime-rules/" in route:
            ids["rule_id"] = self.overtime_rule.id
        elif route.endswith("/override/"):
            ids["rule_id"] = self.company_alert_rule.id
        return ids | {
            "pk": ids.get(route.split("/")[1]),
            "annotation_id": self.photo.annotation_id,
            "version": self.entry.version,
            "language": "es",
            "extension": "csv",
            "action": "deactivate",
            "target": "payroll",
        }

    def build_path(self, route):
        return "/static/office/favicon.svg" if route == "/static/" else route.format(**self.get_path_parameters(route))

    def _create_users(self):
        def create_user(role, **fields):
            user = UserFactory(company=self.company, role=role, first_name=PRIVATE_TEXT, **fields)
            FaceProfileFactory(user=user)
            return user

        self.worker = create_user(Role.WORKER)
        self.colleague = create_user(Role.WORKER)
        self.foreman = create_user(Role.FOREMAN)
        self.unassigned_foreman = create_user(Role.FOREMAN)
        self.pm = create_user(Role.PM)
        self.admin = create_user(Role.ADMIN)
        self.deactivated_admin = create_user(Role.ADMIN, deactivated_at=timezone.now() - timedelta(days=1))
        self.user_without_company = UserFactory(company=None)
        self.anonymous = None
        # A company's last admin cannot delete their account.
        create_user(Role.ADMIN)
        self.office_code = issue_office_code(actor=self.admin, user_id=self.worker.id).code

    def _create_settings(self):
        crew = [self.worker, self.colleague, self.foreman, self.pm, self.admin, self.deactivated_admin]
        self.project = ProjectFactory(company=self.company, name=PRIVATE_TEXT, assigned_users=crew)
        self.cost_code = CostCodeFactory(company=self.company, name=PRIVATE_TEXT)
        self.rate_class = RateClassFactory(company=self.company, name=PRIVATE_TEXT)
        self.overtime_rule = OvertimeRuleFactory(company=self.company, effective_from=FIRST_MONDAY + timedelta(weeks=2))
        create_default_rules(company=self.company)
        self.company_alert_rule = self.company.alert_rules.get(type=AlertType.LATE_CLOCK_IN)
        self.project_alert_rule = self.project.alert_rules.create(company=self.company, type=AlertType.FACE_MISMATCH)

    def _create_time_records(self):
        self.entry = create_entry(self.worker, self.project, cost_code=self.cost_code)
        self.alert = AlertFactory(user=self.worker, project=self.project)
        self.correction_request = CorrectionRequest.objects.create(
            company=self.company, user=self.worker, date=FIRST_MONDAY, message=PRIVATE_TEXT
        )
        clock_in = Phone(None, self.project, None).build_item("clock_in", "07:00", TODAY, faceScore=0.1)
        [result] = process_batch(actor=self.worker, device_id="phone", device_sent_at=timezone.now(), items=[clock_in])
        self.rejection = result.item

    def _create_field_records(self):
        annotation = {"annotation_id": uuid4(), "annotated_by": self.worker, "shapes": [ARROW]}
        self.photo = PhotoFactory(project=self.project, user=self.worker, has_original=True, **annotation)
        with self.photo.original.open() as original:
            self.jpeg = original.read()
        self.photo.upload_sha256 = sha256(self.jpeg).hexdigest()
        self.photo.annotated.save("annotated.jpg", ContentFile(self.jpeg))
        self.draft_ticket = create_ticket(self.project, author=self.foreman, description=PRIVATE_TEXT)
        self.signed_ticket = create_ticket(self.project, "signed", author=self.foreman, description=PRIVATE_TEXT)
        self.draft_nail_report = create_draft_report(self.project, self.foreman)
        self.nail_report = create_submitted_report(self.project, self.foreman)
        self.nail_issue = create_open_issue(self.project, self.foreman)

    def _create_exports(self):
        create_shift(self.worker, self.project, day_index=-7)
        self.payroll_export = export_week(self.admin, week_index=-1)
        Export.objects.filter(id=self.payroll_export.id).update(status="failed", error_code="mail_unavailable")
        minutes = {"regular_minutes": -30, "overtime_minutes": 0, "double_time_minutes": 0}
        self.adjustment = ManualAdjustment.objects.create(
            export=self.payroll_export, user=self.worker, week_start=FIRST_MONDAY, **minutes
        )
        self.company.integrations.create(**PAYROLL_INTEGRATION)

    def _create_other_company(self):
        company = CompanyFactory()
        self.other_company_admin, _ = UserFactory.create_batch(2, company=company, role=Role.ADMIN)
        FaceProfileFactory(user=self.other_company_admin)
        PhotoFactory(project__company=company, has_original=True)
        company.integrations.create(**PAYROLL_INTEGRATION)
