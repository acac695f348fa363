import { useState } from "react";

import { showToast } from "@/components/common";
import { type ApiFile, shareApiFile } from "@/services/fileSharing";
import { getErrorMessage } from "@/services/i18n";
import { useAppDispatch } from "@/services/redux/hooks";

/** `shareFile` never throws: it shows a failure as a toast. */
export function useFileSharing(): { shareFile: (file: ApiFile) => Promise<void>; isSharing: boolean } {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(file: ApiFile) {
    setIsSharing(true);
    await dispatch(shareApiFile(file)).catch((error: unknown) => showToast(getErrorMessage(error), "error"));
    setIsSharing(false);
  }

  return { shareFile, isSharing };
}
