import { MAX_SPACING_IN, MIN_SPACING_IN } from "./limits";

const UNIT_PATTERN = /\s*(["”″]|in\.?|pulg\.?)$/i;
const FRACTION_CHARACTER_PATTERN = /[¼½¾⅛⅜⅝⅞]/;
// Some keypads offer only a decimal comma.
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d+)$/;
const MIXED_NUMBER_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const DECIMAL_PLACE_COUNT = 4;
const TAPE_DENOMINATORS = [2, 4, 8, 16];

/** Reads `6`, `5.5`, `5 1/2`, `5-1/2` or `5½`, with or without a unit. Returns null for any other text. */
export function parseInches(text: string): number | null {
  const number = text
    .replace(FRACTION_CHARACTER_PATTERN, (fraction) => ` ${fraction.normalize("NFKD")}`)
    .trim()
    .replace(UNIT_PATTERN, "");
  if (DECIMAL_PATTERN.test(number)) {
    return Number(number.replace(",", "."));
  }
  const [, whole = 0, numerator, denominator] = MIXED_NUMBER_PATTERN.exec(number) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // "51/2" is a mistyped "5 1/2", not 25.5.
  return fraction < 1 ? Number(whole) + fraction : null;
}

/** Returns a spacing that the server accepts, or null. */
export function parseSpacing(text: string): number | null {
  const inches = parseInches(text);
  const isInRange = inches !== null && inches >= MIN_SPACING_IN && inches <= MAX_SPACING_IN;
  return isInRange ? Number(inches.toFixed(DECIMAL_PLACE_COUNT)) : null;
}

/** 5.5 → "5-1/2", as on drawings. A value that is not on a tape measure stays a decimal. */
export function formatInches(inches: number): string {
  const denominator = TAPE_DENOMINATORS.find((candidate) => Number.isInteger(inches * candidate));
  if (Number.isInteger(inches) || denominator === undefined) {
    return String(inches);
  }
  const fraction = `${(inches % 1) * denominator}/${denominator}`;
  return inches < 1 ? fraction : `${Math.floor(inches)}-${fraction}`;
}
