import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import { baseApi } from "@/services/api/baseApi";
import { createReadCacheMiddleware } from "@/services/api/readCacheMiddleware";
import type { Dependencies } from "@/services/dependencies";
import { createThunkContext, type ThunkContext } from "@/services/redux/thunkContext";
import { createSessionMiddleware } from "@/services/session/sessionMiddleware";
import { sessionSlice } from "@/services/session/sessionSlice";
import { userRecordsSlice } from "@/services/storage/userRecords";
import { syncSlice } from "@/services/sync/syncSlice";

const rootReducer = combineSlices(baseApi, sessionSlice, syncSlice, userRecordsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: Dependencies): AppStore {
  const context = createThunkContext(dependencies);
  return configureStore({
    reducer: rootReducer,
    // The state holds the token and face templates.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole state on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSessionMiddleware(context), createReadCacheMiddleware(context), baseApi.middleware),
    // The default batches by animation frame, and a background task has no frames.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
}
