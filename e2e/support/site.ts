const METERS_PER_LATITUDE_DEGREE = 111_195;

/** The default test project's pin, and that of the demo company's first project. */
export const SITE = { lat: 39.7392, lng: -104.9903 };

export function createFixNearSite({ distanceM, accuracyM = 10 }: { distanceM: number; accuracyM?: number }) {
  return { lat: SITE.lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng: SITE.lng, accuracyM };
}
