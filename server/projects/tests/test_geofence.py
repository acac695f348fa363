import pytest

from common.tests.helpers import load_fixture
from projects.geofence import LocationFix, calculate_distance_m, evaluate_geofence
from projects.models import Project

FIXTURE = load_fixture("geofence_cases.json")


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
def test_the_geofence_matches_the_cases_shared_with_the_app(case):
    site = FIXTURE["site"]
    project = Project(site_lat=site["siteLat"], site_lng=site["siteLng"], radius_m=site["radiusM"])
    fix = LocationFix(case["fix"]["lat"], case["fix"]["lng"], case["fix"]["accuracyM"])

    result = {"distanceM": round(calculate_distance_m(project, fix)), "status": evaluate_geofence(project, fix)}

    assert result == case["expected"]


def test_distance_is_measured_across_the_antimeridian():
    project = Project(site_lat=0, site_lng=179.9995)

    assert round(calculate_distance_m(project, LocationFix(0, -179.9995, 10))) == 111
