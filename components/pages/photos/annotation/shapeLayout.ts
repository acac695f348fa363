import type { SkFont } from "@shopify/react-native-skia";

import { sumBy } from "@/utils/sum";

import {
  clampValue,
  containsPoint,
  getPointBounds,
  getStrokeWidth,
  type Point,
  type Rect,
  type Size,
} from "./geometry";
import type { Shape } from "../services/api";

/** A label is laid out at this font size, and then scaled to the image. */
export const LABEL_METRICS = { fontSize: 100, padding: 50, height: 160, baseline: 114, cornerRadius: 28 };
const FONT_SIZE_IN_STROKES = 5;
const TOUCH_MARGIN_IN_STROKES = 3;

export interface SceneLayout {
  imageSize: Size;
  font: Pick<SkFont, "getGlyphIDs" | "getGlyphWidths">;
}

/** Centers the label on its point, and shrinks and shifts it as needed to keep it inside the image. */
export function getLabelRect({ points, text = "" }: Shape, { imageSize, font }: SceneLayout): Rect {
  const center = getPointBounds(points);
  const unscaledWidth =
    sumBy(font.getGlyphWidths(font.getGlyphIDs(text)), (width) => width) + 2 * LABEL_METRICS.padding;
  const preferredScale = (getStrokeWidth(imageSize) * FONT_SIZE_IN_STROKES) / LABEL_METRICS.fontSize;
  const scale = Math.min(preferredScale, imageSize.width / unscaledWidth);
  const width = unscaledWidth * scale;
  const height = LABEL_METRICS.height * scale;
  return {
    x: clampValue(center.x - width / 2, 0, imageSize.width - width),
    y: clampValue(center.y - height / 2, 0, imageSize.height - height),
    width,
    height,
  };
}

export function getTouchRect(shape: Shape, layout: SceneLayout): Rect {
  const { x, y, width, height } = shape.type === "text" ? getLabelRect(shape, layout) : getPointBounds(shape.points);
  const margin = getStrokeWidth(layout.imageSize) * TOUCH_MARGIN_IN_STROKES;
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Prefers the smallest shape, so that one inside a rectangle can be selected. */
export function findShapeAtPoint(shapes: Shape[], point: Point, layout: SceneLayout): Shape | undefined {
  return shapes
    .map((shape) => ({ shape, ...getTouchRect(shape, layout) }))
    .filter((rect) => containsPoint(rect, point))
    .sort((first, second) => first.width * first.height - second.width * second.height)[0]?.shape;
}
