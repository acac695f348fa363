import type { Coordinates } from "@/utils/geofence";

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Uses a flat-earth approximation, which is adequate over the few kilometers of a site map. */
export function offsetCoordinates(origin: Coordinates, offset: { northM: number; eastM: number }): Coordinates {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: origin.lat + offset.northM / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + offset.eastM / metersPerLongitudeDegree,
  };
}
