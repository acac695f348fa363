import { useRef } from "react";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";

import { theme } from "@/constants/theme";
import type { SignaturePadProps } from "@/services/signature";

type PointGroup = { points: { x: number; y: number }[] };

// The screen supplies the frame and the buttons.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ onChange }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);

  function requestStrokes() {
    canvasRef.current?.getData();
  }

  function reportStrokes(json: string) {
    const pointGroups: PointGroup[] = JSON.parse(json);
    const strokes = pointGroups.map(({ points }) => points.map(({ x, y }) => [Math.round(x), Math.round(y)]));
    onChange(strokes.filter((stroke) => stroke.length > 0));
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={theme.colors.text}
      minWidth={1}
      webStyle={WEB_STYLE}
      webviewProps={{
        overScrollMode: "never",
        // The library keeps the ink of an interrupted stroke, but does not call `onEnd` for it.
        onTouchCancel: requestStrokes,
        // The library restarts a killed web view only on iOS.
        onRenderProcessGone: () => canvasRef.current?.reinitialize(),
      }}
      onEnd={requestStrokes}
      onGetData={reportStrokes}
      // The pad is blank again after the OS has restarted the web view.
      onLoadEnd={() => onChange([])}
    />
  );
}
