import { useState } from "react";

import { type ApiFile, shareApiFile } from "@/services/fileSharing";
import { useAppDispatch } from "@/services/redux/hooks";

import { showErrorToast } from "./showErrorToast";

/** `shareFile` never throws: it shows a failure as a toast. */
export function useFileSharing(): { shareFile: (file: ApiFile) => Promise<void>; isSharing: boolean } {
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(file: ApiFile) {
    setIsSharing(true);
    await dispatch(shareApiFile(file)).catch(showErrorToast);
    setIsSharing(false);
  }

  return { shareFile, isSharing };
}
