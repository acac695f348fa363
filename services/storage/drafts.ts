import { createSelector } from "@reduxjs/toolkit";

import type { AppThunk, RootState } from "@/services/redux/store";
import type { VersionedName } from "@/services/storage/encryptedStorage";
import { saveUserRecord, selectUserRecord } from "@/services/storage/userRecords";

/** An editor's unsaved input. `kind` names the editor and the version of its values' format. */
export interface DraftKey {
  kind: VersionedName;
  id: string;
}

export interface Draft<Values> extends DraftKey {
  values: Values;
  updatedAt: string;
}

const RECORD_PREFIX = "drafts.";

function getRecordName({ kind, id }: DraftKey): VersionedName {
  return `${RECORD_PREFIX}${id}.${kind}`;
}

export function saveDraft<Values>(key: DraftKey, values: Values): AppThunk<Promise<void>> {
  const draft: Draft<Values> = { ...key, values, updatedAt: new Date().toISOString() };
  return saveUserRecord(getRecordName(key), draft);
}

export function removeDraft(key: DraftKey): AppThunk<Promise<void>> {
  return saveUserRecord(getRecordName(key), undefined);
}

export function selectDraft<Values>(state: RootState, key: DraftKey): Draft<Values> | undefined {
  return selectUserRecord(state, getRecordName(key));
}

const selectDraftRecords = createSelector(
  [(state: RootState) => state.userRecords, (_state: RootState, kind: VersionedName) => kind],
  (records, kind) =>
    Object.entries(records)
      .filter(([name, value]) => name.startsWith(RECORD_PREFIX) && name.endsWith(`.${kind}`) && value !== undefined)
      .map(([, value]) => value),
);

export function selectDrafts<Values>(state: RootState, kind: VersionedName): Draft<Values>[] {
  return selectDraftRecords(state, kind) as Draft<Values>[];
}
