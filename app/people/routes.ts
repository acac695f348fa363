import type { FeatureRoutes } from "@/app/featureRoutes";
import { PeopleList } from "@/components/pages/people";

import { PersonEditorScreen } from "./PersonEditorScreen";
import { PersonScreen } from "./PersonScreen";

export const peopleRoutes: FeatureRoutes = {
  screens: [
    { name: "People", component: PeopleList, path: "people", minimumRole: "admin" },
    { name: "Person", component: PersonScreen, path: "people/:userId", minimumRole: "admin" },
    { name: "PersonEditor", component: PersonEditorScreen, minimumRole: "admin" },
  ],
  menuItems: [
    { section: "company", minimumRole: "admin", screen: "People", icon: "user-plus", labelKey: "people.title" },
  ],
};
