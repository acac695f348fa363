import type { Strokes } from "@/services/signature";

const MIN_STROKE_EXTENT = 20;

export function getBoundingBox(strokes: Strokes) {
  const xs = strokes.flat().map(([x = 0]) => x);
  const ys = strokes.flat().map(([, y = 0]) => y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** Dots and accidental touches are not a signature. */
export function hasRealStroke(strokes: Strokes): boolean {
  return strokes.some((stroke) => {
    const { width, height } = getBoundingBox([stroke]);
    return Math.max(width, height) >= MIN_STROKE_EXTENT;
  });
}
