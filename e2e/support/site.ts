import demoProjects from "@/dev/demo/projects.json";
import { createFixAtDistance, type FakeFix } from "@/dev/fakes/location";

const FIRST_DEMO_PROJECT = demoProjects[0]!;

/** The pin of both the default test project and the demo company's first project. */
export const SITE = { lat: FIRST_DEMO_PROJECT.siteLat, lng: FIRST_DEMO_PROJECT.siteLng };

export function createFixNearSite({ distanceM, accuracyM }: { distanceM: number; accuracyM?: number }): FakeFix {
  return createFixAtDistance(FIRST_DEMO_PROJECT, distanceM, accuracyM);
}
