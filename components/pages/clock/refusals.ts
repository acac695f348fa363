import { t } from "i18next";

import type { IconName } from "@/components/common";
import type { SyncItem } from "@/services/sync";
import { formatDistance } from "@/utils/format";

import type { LocationRefusal } from "./location/siteCheck";

export type Refusal =
  | LocationRefusal
  | { reason: "not_enrolled" | "reset_required" | "template_unavailable" }
  | { reason: "worker_not_enrolled"; workerName: string };
export type HelpCause = Extract<SyncItem, { type: "help_request" }>["cause"];

interface RefusalType {
  icon: IconName;
  helpCause: HelpCause;
  /** The sheet's main action, where a plain retry is unlikely to succeed. */
  remedy?: "settings" | "enrollment" | "fallback";
}

export const REFUSAL_TYPES: Record<Refusal["reason"], RefusalType> = {
  permission_denied: { icon: "location-pin-lock", helpCause: "no_fix", remedy: "settings" },
  approximate_only: { icon: "location-crosshairs", helpCause: "no_fix", remedy: "settings" },
  location_disabled: { icon: "location-pin-lock", helpCause: "no_fix" },
  no_fix: { icon: "satellite-dish", helpCause: "no_fix" },
  low_accuracy: { icon: "satellite-dish", helpCause: "no_fix" },
  outside_fence: { icon: "location-dot", helpCause: "outside_fence" },
  not_enrolled: { icon: "face-smile", helpCause: "not_enrolled", remedy: "enrollment" },
  reset_required: { icon: "user-lock", helpCause: "not_enrolled", remedy: "fallback" },
  worker_not_enrolled: { icon: "face-smile", helpCause: "not_enrolled", remedy: "fallback" },
  template_unavailable: { icon: "cloud-arrow-down", helpCause: "other" },
};

export function describeRefusal(refusal: Refusal): { title: string; message: string } {
  switch (refusal.reason) {
    case "outside_fence":
      return {
        title: t("clock.refusals.outside_fence.title", { distance: formatDistance(refusal.distanceM) }),
        message: t("clock.refusals.outside_fence.message", {
          radius: formatDistance(refusal.project.radiusM),
          projectName: refusal.project.name,
        }),
      };
    case "low_accuracy":
      return {
        title: t("clock.refusals.low_accuracy.title"),
        message: t("clock.refusals.low_accuracy.message", { accuracy: formatDistance(refusal.fix.accuracyM) }),
      };
    case "worker_not_enrolled":
      return {
        title: t("clock.refusals.worker_not_enrolled.title", { name: refusal.workerName }),
        message: t("clock.refusals.worker_not_enrolled.message"),
      };
    default:
      return {
        title: t(`clock.refusals.${refusal.reason}.title`),
        message: t(`clock.refusals.${refusal.reason}.message`),
      };
  }
}
