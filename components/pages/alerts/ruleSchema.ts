import { t } from "i18next";
import { z } from "zod";

import { ALERT_TYPES, hasThreshold, THRESHOLDS } from "./alertTypes";

export const ruleSchema = z
  .object({
    type: z.enum(ALERT_TYPES),
    /** Null for the company's rule. */
    projectId: z.string().min(1).nullable(),
    thresholdMin: z.string().trim(),
    recipientIds: z.array(z.string()),
    enabled: z.boolean(),
  })
  .superRefine(({ type, thresholdMin }, context) => {
    if (hasThreshold(type) && !(/^\d+$/.test(thresholdMin) && Number(thresholdMin) <= THRESHOLDS[type].maxMinutes)) {
      const message = t("alerts.editor.thresholdInvalid", { maxMinutes: THRESHOLDS[type].maxMinutes });
      context.addIssue({ code: "custom", path: ["thresholdMin"], message });
    }
  })
  .transform((values) => ({ ...values, thresholdMin: hasThreshold(values.type) ? Number(values.thresholdMin) : 0 }));

export type RuleSettings = z.output<typeof ruleSchema>;
