import { t } from "i18next";

import type { Appearance } from "@/components/common";
import { joinLabels } from "@/utils/labels";

import type { NailItem, NailResult } from "./services/api";
import { formatInches } from "./spacing";

const FASTENER_PATTERN = /^(.+) \((.+)\)$/;

export const RESULT_APPEARANCES: Record<NailResult, Appearance> = {
  pass: { icon: "check", tone: "success" },
  fail: { icon: "xmark", tone: "danger" },
};

export function formatReportTitle(number: number | null = null): string {
  return number === null ? t("nailReports.title") : t("nailReports.numberedTitle", { number });
}

/** "2. Shear wall · edge" */
export function formatItemTitle(
  { assembly, spacingType }: Pick<NailItem, "assembly" | "spacingType">,
  index?: number,
): string {
  const title = joinLabels(
    t(`nailReports.assemblies.${assembly}`),
    t(`nailReports.spacingTypes.${spacingType}`).toLowerCase(),
  );
  return index === undefined ? title : `${index + 1}. ${title}`;
}

/** Separates the parenthesized dimensions from a fastener such as "8d common (2.5 × 0.131 in)". */
export function splitFastener(fastener: string): { name: string; dimensions?: string } {
  const [, name = fastener, dimensions] = FASTENER_PATTERN.exec(fastener) ?? [];
  return { name, dimensions };
}

export function formatSpacing(inches: number | null): string {
  return inches === null ? "" : `${formatInches(inches)}\u00a0${t("nailReports.inchUnit")}`;
}
