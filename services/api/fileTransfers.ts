import type { AxiosProgressEvent } from "axios";

import { type ApiRequest, REQUEST_TIMEOUT_MS } from "@/services/api/client";
import type { ApiError } from "@/services/api/errors";
import { sendApiRequest } from "@/services/api/sendApiRequest";
import type { AppThunk } from "@/services/redux/store";

const STALLED_TRANSFER_ERROR: ApiError = {
  status: null,
  code: "timeout",
  detail: `The transfer made no progress for ${REQUEST_TIMEOUT_MS} ms`,
  fields: {},
};

interface TransferOptions {
  signal?: AbortSignal;
  /** Receives a value from 0 to 1. */
  onUploadProgress?: (progress: number) => void;
}

/** Times out only without progress, since a large file on a weak signal takes longer than any fixed limit. */
function transferFile<Body>(
  request: ApiRequest,
  { signal, onUploadProgress }: TransferOptions,
): AppThunk<Promise<Body>> {
  return async (dispatch) => {
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    }

    function handleUploadProgress({ progress = 0 }: AxiosProgressEvent) {
      restartTimer();
      onUploadProgress?.(progress);
    }

    signal?.addEventListener("abort", abortTransfer);
    restartTimer();
    try {
      const progressHandlers = { onUploadProgress: handleUploadProgress, onDownloadProgress: restartTimer };
      return await dispatch(
        sendApiRequest<Body>({ ...request, ...progressHandlers, timeout: 0, signal: controller.signal }),
      );
    } catch (error) {
      throw controller.signal.aborted && !signal?.aborted ? STALLED_TRANSFER_ERROR : error;
    } finally {
      clearTimeout(timer);
    }
  };
}

export function uploadJpeg(url: string, bytes: Uint8Array, options: TransferOptions): AppThunk<Promise<void>> {
  // axios sends the whole buffer behind a typed array, so the copy ensures that it holds nothing else.
  const data = bytes.slice().buffer;
  return transferFile({ url, method: "PUT", data, headers: { "Content-Type": "image/jpeg" } }, options);
}

export function downloadFile(url: string, options: TransferOptions = {}): AppThunk<Promise<Uint8Array>> {
  const request: ApiRequest = {
    url,
    responseType: "arraybuffer",
    // An error's body is JSON, whatever type was requested.
    transformResponse: (body: ArrayBuffer, headers) =>
      headers["content-type"] === "application/json"
        ? JSON.parse(new TextDecoder().decode(body))
        : new Uint8Array(body),
  };
  return transferFile(request, options);
}
