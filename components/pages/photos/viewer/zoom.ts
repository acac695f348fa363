import { clampValue, type Point, type Size } from "../annotation/geometry";

const MAX_SCALE = 6;

/** A scale about the viewport's center, followed by a translation. */
type Zoom = { scale: number; x: number; y: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Stops where the content's edge meets the viewport's. */
export function translateZoom({ scale, x, y }: Zoom, offset: Point, viewport: Size): Zoom {
  "worklet";
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x + offset.x, -maxX, maxX), y: clampValue(y + offset.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  "worklet";
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return translateZoom({ ...zoom, scale }, offset, viewport);
}
