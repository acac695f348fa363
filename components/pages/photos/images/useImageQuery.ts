import { useEffect, useReducer, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { selectIsConnected } from "@/services/sync";

import { type PhotoFile, readPhotoBase64 } from "./photoFiles";

interface ReadResult {
  name: string;
  base64?: string;
  error?: unknown;
}

/** Reads `file` as base64, and again when the connection changes. RTK Query would keep every image in the store. */
export function useImageQuery(file: PhotoFile | null) {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const [attemptCount, refetch] = useReducer((count: number) => count + 1, 0);
  const [lastResult, setLastResult] = useState<ReadResult>();
  const { name, url } = file ?? {};

  useEffect(() => {
    if (name === undefined || url === undefined) {
      return undefined;
    }
    const controller = new AbortController();
    void dispatch(readPhotoBase64({ name, url }, controller.signal))
      .then(
        (base64) => ({ name, base64 }),
        (error: unknown) => ({ name, error }),
      )
      .then((result) => {
        if (!controller.signal.aborted) {
          setLastResult(result);
        }
      });
    return () => controller.abort();
  }, [attemptCount, dispatch, isConnected, name, url]);

  const result = lastResult?.name === name ? lastResult : undefined;
  return {
    currentData: result?.base64,
    error: result?.error,
    isFetching: file !== null && result === undefined,
    refetch,
  };
}
