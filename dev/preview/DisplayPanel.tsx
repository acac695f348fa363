import { getFontScale, setFontScale } from "@/dev/preview/fontScale";
import { ToolbarPanel, ToolbarSelect } from "@/dev/preview/toolbarFields";

const FONT_SCALE_OPTIONS: Record<string, string> = { "1.0": "100%", "1.3": "130%", "2.0": "200%" };

export function DisplayPanel() {
  return (
    <ToolbarPanel title="Display">
      <ToolbarSelect
        label="Text size"
        value={getFontScale().toFixed(1)}
        options={FONT_SCALE_OPTIONS}
        onChange={(fontScale) => setFontScale(Number(fontScale))}
      />
    </ToolbarPanel>
  );
}
