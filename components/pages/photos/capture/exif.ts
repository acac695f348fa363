import { parseISO } from "date-fns";
import { z } from "zod";

import type { Coordinates } from "@/utils/geofence";

export interface PhotoOrigin {
  takenAt: string;
  position: Coordinates | null;
  /** `takenAt` is then the time of the import. */
  isImported: boolean;
}

const timeSchema = z.object({
  DateTimeOriginal: z.string(),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(""),
});

const positionSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLongitude: z.number().min(-180).max(180),
});

/** A time without an offset is read in the phone's zone, where its camera wrote it. */
function readTakenAtMs(exif: Record<string, unknown>): number | null {
  const { data } = timeSchema.safeParse(exif);
  if (data === undefined) {
    return null;
  }
  const localTime = data.DateTimeOriginal.replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
  const takenAtMs = parseISO(localTime + data.OffsetTimeOriginal).getTime();
  return takenAtMs > 0 ? takenAtMs : null;
}

/** iOS gives unsigned degrees and a hemisphere. Android gives signed degrees, and zeros for a withheld position. */
function readPosition(exif: Record<string, unknown>): Coordinates | null {
  const { GPSLatitude: lat = 0, GPSLongitude: lng = 0 } = positionSchema.safeParse(exif).data ?? {};
  if (lat === 0 && lng === 0) {
    return null;
  }
  return {
    lat: exif.GPSLatitudeRef === "S" ? -Math.abs(lat) : lat,
    lng: exif.GPSLongitudeRef === "W" ? -Math.abs(lng) : lng,
  };
}

export function readExifOrigin(exif: Record<string, unknown>, nowMs: number): PhotoOrigin {
  const takenAtMs = readTakenAtMs(exif);
  if (takenAtMs === null) {
    return { takenAt: new Date(nowMs).toISOString(), position: null, isImported: true };
  }
  return {
    takenAt: new Date(Math.min(takenAtMs, nowMs)).toISOString(),
    position: readPosition(exif),
    isImported: false,
  };
}
