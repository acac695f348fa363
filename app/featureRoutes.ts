import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";

import type { IconName } from "@/components/common";
import type { RootScreenProps, RootStackParamList, TabParamList } from "@/constants/routes";
import type { Role } from "@/services/api/types";

export type ScreenRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    component: ComponentType<RootScreenProps<Name>>;
    /** The deep link's pattern after `hourbeam://`, such as `entries/:entryId`. */
    path?: string;
    /** A lower role sees "Access denied". */
    minimumRole?: Role;
    options?: NativeStackNavigationOptions;
  };
}[keyof RootStackParamList];

export type TabRoute = {
  name: keyof TabParamList;
  component: ComponentType;
  labelKey: ParseKeys;
  icon: IconName;
  path: string;
  minimumRole?: Role;
  /** Renders a `CountBadge` over the icon. */
  Badge?: ComponentType;
};

type ParameterlessScreenName = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name] ? Name : never;
}[keyof RootStackParamList];

/** A row of the More menu: a link to `screen`, or a `Row` that also shows a status. */
export type MenuItem = { section: "work" | "company" | "account"; minimumRole?: Role } & (
  { screen: ParameterlessScreenName; icon: IconName; labelKey: ParseKeys } | { Row: ComponentType }
);

/** What one feature adds to the signed-in app. */
export type FeatureRoutes = {
  screens: ScreenRoute[];
  tab?: TabRoute;
  menuItems?: MenuItem[];
};
