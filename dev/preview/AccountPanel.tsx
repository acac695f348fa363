import { useState } from "react";

import demoLogins from "@/dev/demo/logins.json";
import type { PreviewControls } from "@/dev/preview/controls";
import { ToolbarPanel, ToolbarSelect } from "@/dev/preview/toolbarFields";
import { toApiError } from "@/services/api/errors";
import { useAppSelector } from "@/services/redux/hooks";
import { selectCurrentUser, selectToken } from "@/services/session";

const SIGNED_OUT = "";
const LOGIN_LABELS = Object.fromEntries(demoLogins.map(({ token, name, role }) => [token, `${name} (${role})`]));

export function AccountPanel({ controls }: { controls: PreviewControls }) {
  const currentToken = useAppSelector(selectToken) ?? SIGNED_OUT;
  const user = useAppSelector(selectCurrentUser);
  const [errorDetail, setErrorDetail] = useState<string | null>(null);

  function switchAccount(token: string) {
    setErrorDetail(null);
    const change = token === SIGNED_OUT ? controls.signOut() : controls.signInWithToken(token);
    change.catch((error) => setErrorDetail(toApiError(error).detail));
  }

  return (
    <ToolbarPanel title="Account">
      <ToolbarSelect
        label="User"
        value={currentToken}
        options={{ [currentToken]: user?.name ?? "", [SIGNED_OUT]: "Signed out", ...LOGIN_LABELS }}
        onChange={switchAccount}
      />
      {errorDetail !== null && <span role="alert">{errorDetail}</span>}
    </ToolbarPanel>
  );
}
