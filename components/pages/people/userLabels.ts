import { t } from "i18next";

import { joinLabels } from "@/utils/labels";

import type { User } from "./services/api";

/** The name is optional for the user who creates a company. */
export function getDisplayName({ name, email }: User): string {
  return name || (email ?? "");
}

/** "Foreman · Framer" */
export function describeJob({ role, trade }: User): string {
  return joinLabels(t(`common.roles.${role}`), trade);
}
