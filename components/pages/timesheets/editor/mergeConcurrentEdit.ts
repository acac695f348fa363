import { pickChanges } from "@/utils/changes";

import type { EntryFormValues } from "./entrySchema";

/** The fields that can display an error. */
const CONFLICT_FIELD_NAMES = ["projectId", "costCodeId", "date", "inAt", "outAt", "breaks"] as const;

interface MergeResult {
  values: EntryFormValues;
  /** The fields that both users changed to different values. They keep the value in `own`. */
  conflictingNames: string[];
}

/** A three-way merge of the form's values, `own`, with another user's saved edit, `latest`. Both began at `base`. */
export function mergeConcurrentEdit({
  base,
  own,
  latest,
}: Record<"base" | "own" | "latest", EntryFormValues>): MergeResult {
  const values = { ...latest, ...pickChanges(own, base) };
  const otherChanges = pickChanges(latest, base);
  const overriddenValues = pickChanges(latest, values);
  return {
    values,
    conflictingNames: CONFLICT_FIELD_NAMES.filter((name) => name in otherChanges && name in overriddenValues),
  };
}
