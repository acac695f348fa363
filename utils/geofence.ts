const EARTH_RADIUS_M = 6_371_000;
const MAX_ACCURACY_M = 100;
const MAX_ACCURACY_ALLOWANCE_M = 50;

export interface Coordinates {
  lat: number;
  lng: number;
}

interface MeasuredPosition extends Coordinates {
  accuracyM: number;
}

export interface Geofence {
  siteLat: number;
  siteLng: number;
  radiusM: number;
}

interface GeofenceResult {
  status: "inside" | "outside_fence" | "low_accuracy";
  distanceM: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance from `position` to the site pin. */
export function calculateSiteDistanceM(position: Coordinates, { siteLat, siteLng }: Geofence): number {
  const haversine =
    Math.sin(toRadians(position.lat - siteLat) / 2) ** 2 +
    Math.cos(toRadians(siteLat)) *
      Math.cos(toRadians(position.lat)) *
      Math.sin(toRadians(position.lng - siteLng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isAccurateFix(fix: MeasuredPosition): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/** The server repeats this check in `projects/geofence.py`; `fixtures/geofence_cases.json` tests both. */
export function checkGeofence(fix: MeasuredPosition, geofence: Geofence): GeofenceResult {
  const distanceM = calculateSiteDistanceM(fix, geofence);
  if (!isAccurateFix(fix)) {
    return { status: "low_accuracy", distanceM };
  }
  const allowedDistanceM = geofence.radiusM + Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  return { status: distanceM <= allowedDistanceM ? "inside" : "outside_fence", distanceM };
}

/** Returns the nearest site whose geofence contains `fix`, or the nearest of all when none does. */
export function findNearestSite<Site extends Geofence>(
  sites: readonly Site[],
  fix: MeasuredPosition,
): Site | undefined {
  const results = sites
    .map((site) => ({ site, ...checkGeofence(fix, site) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  return (results.find(({ status }) => status === "inside") ?? results[0])?.site;
}
