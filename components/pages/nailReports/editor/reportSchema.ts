import { t } from "i18next";
import { z } from "zod";

import { MAX_SPACING_IN, MIN_SPACING_IN } from "../limits";
import { formatInches, parseInches, parseSpacing } from "../spacing";
import { getItemResult } from "./reportValues";

export const ASSEMBLIES = ["wall", "roof", "floor", "shear_wall"] as const;
export const SPACING_TYPES = ["edge", "field"] as const;

const spacingSchema = z
  .string()
  .refine((text) => parseInches(text) !== null, { error: () => t("nailReports.errors.spacingFormat") })
  .refine((text) => parseSpacing(text) !== null, {
    error: () => t("nailReports.errors.spacingRange", { min: formatInches(MIN_SPACING_IN), max: MAX_SPACING_IN }),
  });

const itemSchema = z
  .object({
    itemId: z.string(),
    assembly: z.enum(ASSEMBLIES),
    spacingType: z.enum(SPACING_TYPES),
    fastener: z
      .string()
      .trim()
      .min(1, { error: () => t("nailReports.errors.fastener") }),
    specSpacingIn: spacingSchema,
    observedSpacingIn: spacingSchema,
    chosenResult: z.enum(["pass", "fail"]).nullable(),
    note: z.string(),
    photoIds: z.array(z.string()),
  })
  .refine((item) => getItemResult(item) !== "fail" || item.photoIds.length > 0, {
    path: ["photoIds"],
    error: () => t("nailReports.errors.photo"),
  });

/** The rules for submitting. A draft can be incomplete, and the inputs enforce the maximum lengths. */
export const reportSchema = z.object({
  projectId: z.string().min(1, { error: () => t("nailReports.errors.project") }),
  location: z
    .string()
    .trim()
    .min(1, { error: () => t("nailReports.errors.location") }),
  items: z.array(itemSchema),
  notes: z.string(),
});
