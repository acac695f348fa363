import { downloadFile } from "@/services/api/fileTransfers";
import type { SharedFile } from "@/services/files";
import type { AppThunk } from "@/services/redux/store";

export type ApiFile = Omit<SharedFile, "bytes"> & { url: string };

/** Downloads a file as the signed-in user and opens the share sheet. Throws an `ApiError` if the download fails. */
export function shareApiFile({ url, ...file }: ApiFile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    await sharing.shareFile({ ...file, bytes: await dispatch(downloadFile(url)) });
  };
}
