import { useSyncExternalStore } from "react";

import type { FakeNetwork } from "@/dev/fakes/network";
import { ToolbarCheckbox, ToolbarPanel } from "@/dev/preview/toolbarFields";

export function NetworkPanel({ network }: { network: FakeNetwork }) {
  const { isConnected } = useSyncExternalStore(network.state.subscribe, network.state.getState);

  return (
    <ToolbarPanel title="Network">
      <ToolbarCheckbox label="Airplane mode" value={!isConnected} onChange={(isOn) => network.setConnected(!isOn)} />
    </ToolbarPanel>
  );
}
