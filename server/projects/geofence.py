"""The geofence rule. `utils/geofence.ts` is its offline twin; `fixtures/geofence_cases.json` tests both."""

from dataclasses import dataclass
from enum import StrEnum
from math import asin, cos, radians, sin, sqrt

from projects.models import Project

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_M = 100
MAX_ACCURACY_ALLOWANCE_M = 50


@dataclass(frozen=True)
class LocationFix:
    lat: float
    lng: float
    accuracy_m: float
    is_mocked: bool = False


class GeofenceStatus(StrEnum):
    INSIDE = "inside"
    OUTSIDE_FENCE = "outside_fence"
    LOW_ACCURACY = "low_accuracy"


def calculate_distance_m(project: Project, fix: LocationFix) -> float:
    """Return the haversine distance from the site pin of `project` to `fix`."""
    haversine = (
        sin(radians(fix.lat - project.site_lat) / 2) ** 2
        + cos(radians(project.site_lat)) * cos(radians(fix.lat)) * sin(radians(fix.lng - project.site_lng) / 2) ** 2
    )
    # Rounding can push the value past 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def evaluate_geofence(project: Project, fix: LocationFix) -> GeofenceStatus:
    if fix.accuracy_m > MAX_ACCURACY_M:
        return GeofenceStatus.LOW_ACCURACY
    if calculate_distance_m(project, fix) <= project.radius_m + min(fix.accuracy_m, MAX_ACCURACY_ALLOWANCE_M):
        return GeofenceStatus.INSIDE
    return GeofenceStatus.OUTSIDE_FENCE
