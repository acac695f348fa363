import pytest

from projects.tests.factories import CostCodeFactory, ProjectFactory
from sync.tests.phone import OFF_SITE_LAT
from timekeeping.models import TimeEntry
from timekeeping.tests.helpers import parse_local_time


@pytest.fixture(autouse=True)
def clock_in(phone):
    phone.send_online("clock_in", "07:00")


@pytest.fixture
def next_project(company, worker):
    return ProjectFactory(company=company, site_lat=OFF_SITE_LAT, assigned_users=[worker])


def test_a_switch_closes_one_entry_and_opens_the_next_at_the_same_instant(phone, project, next_project):
    phone.send_online("switch_job", "10:15:30", projectId=next_project.id, lat=OFF_SITE_LAT)

    switched_at = parse_local_time("10:15:30")
    assert list(TimeEntry.objects.order_by("in_at").values_list("project_id", "in_at", "out_at", "flags")) == [
        (project.id, parse_local_time("07:00"), switched_at, []),
        (next_project.id, switched_at, None, []),
    ]


def test_a_new_cost_code_needs_no_fix_or_face_check(phone, company):
    cost_code = CostCodeFactory(company=company)

    phone.send_online("switch_job", "10:00", costCodeId=cost_code.id, lat=None, faceScore=None)

    assert phone.get_entry().cost_code == cost_code


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"lat": None}, "location_required"),
        ({}, "outside_fence"),
        ({"lat": OFF_SITE_LAT, "faceScore": None}, "face_mismatch"),
    ],
)
def test_a_new_project_needs_the_geofence_and_face_check(phone, next_project, fields, expected):
    assert phone.send_online("switch_job", "10:00", projectId=next_project.id, **fields) == expected


def test_a_rejected_switch_leaves_the_current_entry_open(phone):
    assert phone.send_online("switch_job", "10:00", newEntryId=phone.entry_id) == "entry_exists"
    assert TimeEntry.objects.get().status == "open"
