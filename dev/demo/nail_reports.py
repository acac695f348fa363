from datetime import datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from dev.demo.company import DemoCompany, read_json
from dev.demo.photos import create_demo_photo
from nail_reports.services.issues import resolve_issue
from nail_reports.services.reports import ItemContent, ReportContent, save_draft, submit_report

REPORT_TIME = time(10, 20)
REPAIR_DURATION = timedelta(hours=4)


def seed_nail_reports(demo: DemoCompany) -> None:
    for report in read_json("demo/nail_reports.json"):
        _create_report(demo, report)


def _create_report(demo: DemoCompany, report: dict[str, Any]) -> None:
    author, project = demo.users_by_first_name[report["author"]], demo.projects_by_code[report["project"]]
    day = demo.today - timedelta(days=report["ageDays"])
    checked_at = datetime.combine(day, REPORT_TIME, demo.company.zone_info)

    def create_photo_ids(category: str, taken_at: datetime) -> list[UUID]:
        return [
            create_demo_photo(user=author, project=project, taken_at=taken_at, scene="nailing", category=category).id
        ]

    items = [
        ItemContent(
            id=uuid4(),
            assembly=report["assembly"],
            spacing_type=item["type"],
            fastener=report["fastener"],
            spec_spacing_in=Decimal(item["specified"]),
            observed_spacing_in=Decimal(item["observed"]),
            result=item["result"],
            note=item.get("note", ""),
            photo_ids=create_photo_ids("issue", checked_at) if item["result"] == "fail" else [],
        )
        for item in report["items"]
    ]
    content = ReportContent(
        project_id=project.id, location=report["location"], notes=report.get("notes", ""), items=items
    )
    if report.get("isDraft"):
        save_draft(actor=author, report_id=uuid4(), content=content, saved_at=checked_at)
        return

    issues = submit_report(actor=author, report_id=uuid4(), content=content, submitted_at=checked_at).issues
    resolved_at = checked_at + REPAIR_DURATION
    for issue, note in zip(issues, report.get("corrections", []), strict=False):
        photo_ids = create_photo_ids("after", resolved_at)
        resolve_issue(actor=author, issue_id=issue.id, note=note, photo_ids=photo_ids, resolved_at=resolved_at)
