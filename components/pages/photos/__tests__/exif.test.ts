import { readExifOrigin } from "../capture/exif";

const NOW = "2026-10-09T18:00:00.000Z";
const TIME_TAGS = { DateTimeOriginal: "2026:10:08 07:30:00", OffsetTimeOriginal: "-06:00" };

function readOrigin(exif: Record<string, unknown>) {
  return readExifOrigin(exif, Date.parse(NOW));
}

test("the time is read with its offset", () => {
  expect(readOrigin(TIME_TAGS)).toEqual({ takenAt: "2026-10-08T13:30:00.000Z", position: null, isImported: false });
});

test("a time without an offset is read in the phone's zone", () => {
  expect(readOrigin({ DateTimeOriginal: "2026:10:08 07:30:00" }).takenAt).toBe(
    new Date(2026, 9, 8, 7, 30).toISOString(),
  );
});

test.each([104.99, -104.99])("GPSLongitude=%d in the western hemisphere is negative", (GPSLongitude) => {
  const exif = { ...TIME_TAGS, GPSLatitude: 39.74, GPSLatitudeRef: "N", GPSLongitude, GPSLongitudeRef: "W" };

  expect(readOrigin(exif).position).toEqual({ lat: 39.74, lng: -104.99 });
});

test("a position of zeros is no position", () => {
  expect(readOrigin({ ...TIME_TAGS, GPSLatitude: 0, GPSLongitude: 0 }).position).toBeNull();
});

test.each([undefined, "", "0000:00:00 00:00:00"])(
  "DateTimeOriginal=%p marks the photo as imported",
  (DateTimeOriginal) => {
    expect(readOrigin({ DateTimeOriginal })).toEqual({ takenAt: NOW, position: null, isImported: true });
  },
);
