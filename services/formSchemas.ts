import { t } from "i18next";
import { z } from "zod";

const WHOLE_NUMBER_PATTERN = /^\d+$/;
// Some keypads offer only a decimal comma. With at most two places, "1,250" is refused instead of read as 1.25.
const DECIMAL_PATTERN = /^\d*[.,]?\d{1,2}$/;

interface NumberRange {
  min: number;
  max: number;
}

function createNumberSchema({ min, max }: NumberRange, pattern: RegExp, getMessage: () => string) {
  return z
    .string()
    .trim()
    .transform((text) => (pattern.test(text) ? Number(text.replace(",", ".")) : NaN))
    .refine((value) => value >= min && value <= max, { error: getMessage });
}

/** Parses a text field's value as a whole number. */
export function createIntegerSchema(range: NumberRange) {
  return createNumberSchema(range, WHOLE_NUMBER_PATTERN, () => t("forms.integerRange", { ...range }));
}

/** Parses a text field's value as a number with at most two decimal places. */
export function createDecimalSchema(range: NumberRange) {
  return createNumberSchema(range, DECIMAL_PATTERN, () => t("forms.decimalRange", { ...range }));
}

/** Parses an empty text field as null, and any other text with `schema`. */
export function allowEmptyText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const markupSchema = createDecimalSchema({ min: 0, max: 100 });
