import Big from "big.js";
import { type ParseKeys, t } from "i18next";
import { z } from "zod";

export const HOURS_STEP = 0.25;
export const MAX_HOURS = 24;
const MAX_QUANTITY = 99_999.999;
const MAX_PRICE_DOLLARS = 1_000_000;

const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PERIOD_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+,\d+$/;
/** A quantity has three decimal places, so "1,250" can mean 1250 or 1.25. A price has two, so it cannot. */
const AMBIGUOUS_QUANTITY = /^[1-9]\d{0,2},\d{3}$/;

function withMessage(key: ParseKeys) {
  return { error: () => t(key), abort: true };
}

function normalizeSeparators(text: string): string {
  if (COMMA_GROUPED_NUMBER.test(text)) {
    return text.replaceAll(",", "");
  }
  return (PERIOD_GROUPED_NUMBER.test(text) ? text.replaceAll(".", "") : text).replace(",", ".");
}

const decimalSchema = z
  .string()
  .trim()
  .min(1)
  .transform(normalizeSeparators)
  .refine((text) => PLAIN_NUMBER.test(text), withMessage("tickets.validation.notANumber"))
  .transform((text) => Big(text));

export const hoursSchema = decimalSchema
  .refine((hours) => hours.gte(HOURS_STEP), withMessage("tickets.validation.hoursTooLow"))
  .refine((hours) => hours.lte(MAX_HOURS), withMessage("tickets.validation.hoursTooHigh"))
  .refine((hours) => hours.mod(HOURS_STEP).eq(0), withMessage("tickets.validation.hoursNotQuarter"))
  .transform((hours) => hours.toNumber());

export const quantitySchema = z
  .string()
  .trim()
  .refine((text) => !AMBIGUOUS_QUANTITY.test(text), withMessage("tickets.validation.quantityAmbiguous"))
  .pipe(decimalSchema)
  .refine((quantity) => quantity.gt(0), withMessage("tickets.validation.quantityNotPositive"))
  .refine((quantity) => quantity.lte(MAX_QUANTITY), withMessage("tickets.validation.quantityTooHigh"))
  .refine((quantity) => quantity.round(3).eq(quantity), withMessage("tickets.validation.quantityTooPrecise"))
  .transform((quantity) => quantity.toNumber());

/** Parses dollars as cents. */
export const priceSchema = z
  .string()
  .transform((text) => text.replace("$", ""))
  .pipe(decimalSchema)
  .refine((price) => price.gte(0) && price.lte(MAX_PRICE_DOLLARS), withMessage("tickets.validation.priceOutOfRange"))
  .refine((price) => price.round(2).eq(price), withMessage("tickets.validation.priceTooPrecise"))
  .transform((price) => price.times(100).toNumber());

/** 1250 → "12.50" */
export function formatPriceInput(cents: number | null | undefined): string {
  return cents === null || cents === undefined ? "" : Big(cents).div(100).toFixed(2);
}
