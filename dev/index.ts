import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import { MIN_FRAMED_WIDTH, showPhoneFrame } from "@/dev/preview/phoneFrame";
import type * as PreviewModule from "@/dev/preview/startPreview";

async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/canvaskit/${fileName}` });
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia reads CanvasKit when it is imported.
  const { startPreview }: typeof PreviewModule = require("@/dev/preview/startPreview");
  await startPreview();
}

// The frame's size and the safe area come from the stylesheet, so both wait for it.
const stylesheet = Object.assign(document.createElement("link"), { rel: "stylesheet", href: "/preview.css" });
stylesheet.addEventListener("load", window.innerWidth >= MIN_FRAMED_WIDTH ? showPhoneFrame : loadPreview);
document.head.append(stylesheet);
