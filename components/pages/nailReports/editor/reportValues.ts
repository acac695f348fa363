import type { NailItem, NailResult, ReportContent } from "../services/api";
import { formatInches, parseSpacing } from "../spacing";

export const REPORT_DRAFT_KIND = "nailReport.v1";

export interface ItemValues extends Pick<NailItem, "assembly" | "spacingType" | "fastener" | "note" | "photoIds"> {
  /** `useFieldArray` reserves the name `id`. */
  itemId: string;
  specSpacingIn: string;
  observedSpacingIn: string;
  /** Null while the author accepts the suggested result. */
  chosenResult: NailResult | null;
}

export type ReportValues = Omit<ReportContent, "items"> & { items: ItemValues[] };

export function getSuggestedResult({ specSpacingIn, observedSpacingIn }: ItemValues): NailResult | null {
  const specified = parseSpacing(specSpacingIn);
  const observed = parseSpacing(observedSpacingIn);
  if (specified === null || observed === null) {
    return null;
  }
  return observed > specified ? "fail" : "pass";
}

export function getItemResult(item: ItemValues): NailResult | null {
  return item.chosenResult ?? getSuggestedResult(item);
}

/** Whether `toReportContent` would drop a spacing that was typed. */
export function hasInvalidSpacing({ items }: ReportValues): boolean {
  return items
    .flatMap((item) => [item.specSpacingIn, item.observedSpacingIn])
    .some((text) => text.trim() !== "" && parseSpacing(text) === null);
}

export function toReportContent({ projectId, location, items, notes }: ReportValues): ReportContent {
  return {
    projectId,
    location: location.trim(),
    notes: notes.trim(),
    items: items.map((item) => ({
      id: item.itemId,
      assembly: item.assembly,
      spacingType: item.spacingType,
      fastener: item.fastener.trim(),
      specSpacingIn: parseSpacing(item.specSpacingIn),
      observedSpacingIn: parseSpacing(item.observedSpacingIn),
      result: getItemResult(item),
      note: item.note.trim(),
      photoIds: item.photoIds,
    })),
  };
}

function toItemValues({
  id,
  specSpacingIn,
  observedSpacingIn,
  result,
  ...item
}: ReportContent["items"][number]): ItemValues {
  const values: ItemValues = {
    ...item,
    itemId: id,
    specSpacingIn: specSpacingIn === null ? "" : formatInches(specSpacingIn),
    observedSpacingIn: observedSpacingIn === null ? "" : formatInches(observedSpacingIn),
    chosenResult: null,
  };
  return result === getSuggestedResult(values) ? values : { ...values, chosenResult: result };
}

export function toReportValues({ projectId, location, items, notes }: ReportContent): ReportValues {
  return { projectId, location, notes, items: items.map(toItemValues) };
}
