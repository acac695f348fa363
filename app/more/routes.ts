import type { FeatureRoutes } from "@/app/featureRoutes";

import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { MoreScreen } from "./MoreScreen";
import { ProfileScreen } from "./ProfileScreen";

export const moreRoutes: FeatureRoutes = {
  tab: { name: "More", component: MoreScreen, labelKey: "more.title", icon: "ellipsis", path: "more" },
  screens: [
    { name: "Profile", component: ProfileScreen, path: "profile" },
    { name: "DeleteAccount", component: DeleteAccountScreen, path: "delete-account" },
  ],
};
