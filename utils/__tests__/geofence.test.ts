import fixture from "@/fixtures/geofence_cases.json";
import { checkGeofence, findNearestSite } from "@/utils/geofence";

const { site, cases } = fixture;
const fixAtPin = { lat: site.siteLat, lng: site.siteLng, accuracyM: 10 };

test.each(cases)("$name", ({ fix, expected }) => {
  const { status, distanceM } = checkGeofence(fix, site);

  expect({ status, distanceM: Math.round(distanceM) }).toEqual(expected);
});

describe("findNearestSite", () => {
  const siteAt400M = { ...site, siteLat: 32.7803 };
  const siteAt800M = { ...site, siteLat: 32.7839 };

  test("returns the site with the nearest pin when the fix is outside every geofence", () => {
    expect(findNearestSite([siteAt800M, siteAt400M], fixAtPin)).toBe(siteAt400M);
  });

  test("prefers a site whose geofence contains the fix to one with a nearer pin", () => {
    const largeSite = { ...siteAt800M, radiusM: 1000 };

    expect(findNearestSite([siteAt400M, largeSite], fixAtPin)).toBe(largeSite);
  });
});
