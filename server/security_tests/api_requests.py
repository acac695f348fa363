"""A valid request for each API operation, so that only access control can refuse it."""

from faces.tests.factories import create_template
from timekeeping.tests.helpers import MONDAY, TUESDAY, format_local_time

JPEG_OPERATIONS = ["PUT /photos/{pk}/original", "PUT /photos/{pk}/annotations/{annotation_id}"]


def build_valid_inputs(records):
    """Map each operation that needs input to its JSON body, or for GET to its query."""
    project_id, entry = str(records.project.id), records.entry
    reason, revision = {"reason": "Checked"}, {"version": entry.version, "editReason": "Checked"}
    shift = revision | {
        "projectId": project_id,
        "costCodeId": str(records.cost_code.id),
        "inAt": format_local_time("07:00", TUESDAY),
        "outAt": format_local_time("12:00", TUESDAY),
        "breaks": [],
    }
    enrollment = {"templateVector": create_template(), "sampleCount": 3, "modelVersion": 1, "consentVersion": 1}
    return {
        "POST /auth/code": {"email": records.worker.email},
        "POST /auth/verify": {"code": records.office_code},
        "POST /companies": {"name": "Second Build Co", "timeZone": "America/Denver"},
        "POST /users": {"firstName": "Ana", "lastName": "Reyes", "role": "worker"},
        "PATCH /users/{pk}": {"trade": "Painter"},
        "POST /users/{pk}/pay-rates": {"hourlyRateCents": 4000},
        "PUT /users/{pk}/face-profile": enrollment,
        "POST /projects": {"name": "Depot", "code": "DEP", "siteLat": 39, "siteLng": -105},
        "POST /cost-codes": {"code": "09-900", "name": "Painting"},
        "POST /rate-classes": {"name": "Painter"},
        "POST /alert-rules": {"type": "late_clock_in", "projectId": project_id},
        "POST /sync": {"deviceId": "phone", "deviceSentAt": shift["inAt"], "items": []},
        "POST /time-entries": shift | {"userId": str(records.worker.id)},
        "PUT /time-entries/{pk}": shift,
        "POST /time-entries/approve": {"ids": [str(entry.id)]},
        "POST /time-entries/{pk}/approve": revision,
        "POST /time-entries/{pk}/void": revision,
        "POST /timesheets/sign-off": {"weekStart": MONDAY},
        "POST /correction-requests": {"entryId": str(entry.id), "message": "I left later"},
        "POST /correction-requests/{pk}/resolve": reason,
        "POST /rejected-items/{pk}/apply": reason,
        "POST /rejected-items/{pk}/dismiss": reason,
        "GET /tickets/options": {"projectId": project_id},
        "GET /tickets/clocked-time": {"projectId": project_id, "date": MONDAY},
        "POST /tickets/{pk}/email": {"email": "customer@example.com"},
        "POST /tickets/{pk}/reject": reason,
        "POST /exports": {"target": "payroll", "periodStart": MONDAY, "periodEnd": "2026-10-11"},
    }


def get_valid_actor(operation, records):
    actors = {"POST /companies": records.user_without_company, "POST /correction-requests": records.worker}
    return actors.get(operation, records.admin)


def send_valid_request(client, operation, records):
    method, route = operation.split()
    path = records.build_path(route)
    if operation in JPEG_OPERATIONS:
        return client.put(path, records.jpeg, content_type="image/jpeg")
    return getattr(client, method.lower())(path, build_valid_inputs(records).get(operation, {}))
