import { features } from "./features";
import { moreRoutes } from "./more/routes";

// More is not in `features`, because its menu is built from that list.
const allFeatures = [...features, moreRoutes];

export const screens = allFeatures.flatMap((feature) => feature.screens);
export const tabs = allFeatures.flatMap((feature) => feature.tab ?? []);
