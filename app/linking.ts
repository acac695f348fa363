import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "@/constants/routes";

import { screens, tabs } from "./routeTable";

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["hourbeam://"],
  config: {
    // A linked screen opens above the tabs, so that Back stays in the app.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: getPathsByName(tabs) }, ...getPathsByName(screens) },
  },
};

function getPathsByName(routes: { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])));
}
