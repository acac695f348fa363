import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import type { AppThunk, RootState } from "@/services/redux/store";
import { requireUserId, sessionClosed } from "@/services/session/sessionSlice";
import type { VersionedName } from "@/services/storage/encryptedStorage";

const COLLECTION_NAME = "userRecords.v1";

type UserRecordsState = Record<string, unknown>;

const initialState: UserRecordsState = {};

/** Small values that belong to one user on one phone, such as drafts. They survive a restart and a sign-out. */
export const userRecordsSlice = createSlice({
  name: "userRecords",
  initialState,
  reducers: {
    recordsChanged: (state, { payload }: PayloadAction<UserRecordsState>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

const { recordsChanged } = userRecordsSlice.actions;

export function loadUserRecords(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { encryptedStorage }) => {
    const valuesByName = await encryptedStorage.getCollection(COLLECTION_NAME, userId).readAllValues();
    dispatch(recordsChanged(Object.fromEntries(valuesByName)));
  };
}

export function selectUserRecord<Value>(state: RootState, name: VersionedName): Value | undefined {
  return state.userRecords[name] as Value | undefined;
}

/** Updates the state at once and resolves after the write. A `value` of undefined removes the record. */
export function saveUserRecord(name: VersionedName, value: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState, { encryptedStorage }) => {
    const collection = encryptedStorage.getCollection(COLLECTION_NAME, requireUserId(getState()));
    dispatch(recordsChanged({ [name]: value }));
    await (value === undefined ? collection.removeValue(name) : collection.writeValue(name, value));
  };
}

export function useUserRecord<Value>(
  name: VersionedName,
): [value: Value | undefined, saveValue: (value: Value | undefined) => Promise<void>] {
  const dispatch = useAppDispatch();
  const saveValue = useCallback((value: Value | undefined) => dispatch(saveUserRecord(name, value)), [dispatch, name]);
  return [useAppSelector((state) => selectUserRecord<Value>(state, name)), saveValue];
}
