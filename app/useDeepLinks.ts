import { getStateFromPath, type LinkingOptions, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import type { RootStackParamList } from "@/constants/routes";

import { screens, tabs } from "./routeTable";

const config: LinkingOptions<RootStackParamList>["config"] = {
  // A linked screen opens above the tabs, so that Back stays in the app.
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: getPathsByName(tabs) }, ...getPathsByName(screens) },
};

/** Returns props for `NavigationContainer`. A link that arrives while `canOpenLinks` is false is deferred. */
export function useDeepLinks(canOpenLinks: boolean) {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const deferredStateRef = useRef<ReturnType<typeof getStateFromPath>>(undefined);

  useEffect(() => {
    if (canOpenLinks && deferredStateRef.current) {
      navigationRef.resetRoot(deferredStateRef.current);
      deferredStateRef.current = undefined;
    }
  }, [canOpenLinks, navigationRef]);

  const linking: LinkingOptions<RootStackParamList> = {
    prefixes: ["hourbeam://"],
    config,
    getStateFromPath(path, options) {
      const state = getStateFromPath(path, options);
      if (canOpenLinks) {
        return state;
      }
      deferredStateRef.current = state;
      return undefined;
    },
  };

  return { ref: navigationRef, linking };
}

function getPathsByName(routes: { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])));
}
