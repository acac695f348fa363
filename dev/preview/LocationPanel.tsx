import { useSyncExternalStore } from "react";
import { shallowEqual } from "react-redux";

import demoProjects from "@/dev/demo/projects.json";
import { createFixAtDistance, type FakeFix, type FakeLocation } from "@/dev/fakes/location";
import { ToolbarCheckbox, ToolbarPanel, ToolbarSelect } from "@/dev/preview/toolbarFields";
import type { LocationPermissionStatus } from "@/services/location";

const NO_FIX_LABEL = "No fix";

const FIXES_BY_LABEL = new Map<string, FakeFix>(
  demoProjects.flatMap((site) => [
    [`${site.code}: on site`, createFixAtDistance(site, 20)],
    [`${site.code}: 80 m away`, createFixAtDistance(site, 80)],
    [`${site.code}: 400 m away`, createFixAtDistance(site, 400)],
    [`${site.code}: weak GPS`, createFixAtDistance(site, 20, 150)],
    [`${site.code}: simulated fix`, { ...createFixAtDistance(site, 20), isMocked: true }],
  ]),
);
const FIX_LABELS = [...FIXES_BY_LABEL.keys(), NO_FIX_LABEL];

const PERMISSION_LABELS: Record<LocationPermissionStatus, string> = {
  granted: "Granted",
  undetermined: "Not asked yet",
  approximate: "Approximate only",
  denied: "Denied",
  blocked: "Blocked",
};

export function LocationPanel({ location }: { location: FakeLocation }) {
  const { fix, permission, isServiceEnabled } = useSyncExternalStore(location.state.subscribe, location.state.getState);

  return (
    <ToolbarPanel title="Location">
      <ToolbarSelect
        label="Position"
        value={FIX_LABELS.find((label) => shallowEqual(FIXES_BY_LABEL.get(label), fix)) ?? NO_FIX_LABEL}
        options={Object.fromEntries(FIX_LABELS.map((label) => [label, label]))}
        onChange={(label) => location.setFix(FIXES_BY_LABEL.get(label) ?? null)}
      />
      <ToolbarSelect
        label="Permission"
        value={permission}
        options={PERMISSION_LABELS}
        onChange={location.setPermission}
      />
      <ToolbarCheckbox label="Location services" value={isServiceEnabled} onChange={location.setServiceEnabled} />
    </ToolbarPanel>
  );
}
