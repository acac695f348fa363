import { z } from "zod";

import { createIntegerSchema } from "@/services/formSchemas";

import { ALERT_TYPES, hasThreshold, THRESHOLDS } from "./alertTypes";

export const ruleSchema = z
  .object({
    type: z.enum(ALERT_TYPES),
    /** Null for the company's rule. */
    projectId: z.string().min(1).nullable(),
    thresholdMin: z.string(),
    recipientIds: z.array(z.string()),
    enabled: z.boolean(),
  })
  .transform((values, context) => {
    if (!hasThreshold(values.type)) {
      return { ...values, thresholdMin: 0 };
    }
    const thresholdSchema = createIntegerSchema({ min: 0, max: THRESHOLDS[values.type].maxMinutes });
    const { data: thresholdMin, error } = thresholdSchema.safeParse(values.thresholdMin);
    error?.issues.forEach(({ message }) => context.addIssue({ code: "custom", path: ["thresholdMin"], message }));
    return { ...values, thresholdMin };
  });

export type RuleSettings = z.output<typeof ruleSchema>;
