import Big from "big.js";

import { sumBy } from "@/utils/sum";

type PricedLine = { qty: number; unitCostCents: number } | { hours: number; rateCents: number };

/** Rounds half up in decimal arithmetic: in binary floating point, 1.005 × 100 is below 100.5. */
export function calculateAmountCents(line: PricedLine): number {
  const amount = "qty" in line ? Big(line.qty).times(line.unitCostCents) : Big(line.hours).times(line.rateCents);
  return amount.round(0, Big.roundHalfUp).toNumber();
}

/** The server has a twin; `fixtures/ticket_total_cases.json` tests both. */
export function calculateTotalCents(lines: readonly PricedLine[]): number {
  return sumBy(lines, calculateAmountCents);
}
