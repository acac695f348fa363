import type { FeatureRoutes } from "@/app/featureRoutes";
import { FaceMenuRow } from "@/components/pages/face";

import { FaceEnrollmentScreen } from "./FaceEnrollmentScreen";
import { FaceSettingsScreen } from "./FaceSettingsScreen";

export const faceRoutes: FeatureRoutes = {
  screens: [
    // No path: a link could pair one user's id with another's name on the consent.
    { name: "FaceEnrollment", component: FaceEnrollmentScreen },
    { name: "FaceSettings", component: FaceSettingsScreen, path: "face" },
  ],
  menuItems: [{ section: "account", Row: FaceMenuRow }],
};
