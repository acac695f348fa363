import type { Shape } from "../services/api";

// The worklets also run on the UI thread. Each is declared before its callers, because worklets are not hoisted.

const STROKE_WIDTH_FRACTION = 0.01;
const ARROWHEAD_LENGTH_IN_STROKES = 5;
const ARROWHEAD_ANGLE = Math.PI / 6;
export const MAX_POINT_COUNT = 500;

export type Point = Shape["points"][number];

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  "worklet";
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Converts a position on a canvas that shows the image at `scale` to whole image pixels. */
export function toImagePoint({ x, y }: Point, scale: number, imageSize: Size): Point {
  "worklet";
  return {
    x: clampValue(Math.round(x / scale), 0, imageSize.width),
    y: clampValue(Math.round(y / scale), 0, imageSize.height),
  };
}

function createPolyline(points: Point[]): string {
  "worklet";
  return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

/** Returns the SVG path data of a pen stroke, an arrow or a rectangle. */
export function createPathData(type: Shape["type"], points: Point[], strokeWidth: number): string {
  "worklet";
  const start = points[0];
  const end = points[points.length - 1];
  if (start === undefined || end === undefined || points.length < 2) {
    return "M0 0";
  }
  if (type === "rectangle") {
    return `M${start.x} ${start.y}H${end.x}V${end.y}H${start.x}Z`;
  }
  if (type !== "arrow") {
    return createPolyline(points);
  }
  const angle = Math.atan2(start.y - end.y, start.x - end.x);
  const length = strokeWidth * ARROWHEAD_LENGTH_IN_STROKES;
  const getCorner = (offset: number) => ({
    x: end.x + length * Math.cos(angle + offset),
    y: end.y + length * Math.sin(angle + offset),
  });
  return createPolyline([start, end]) + createPolyline([getCorner(-ARROWHEAD_ANGLE), end, getCorner(ARROWHEAD_ANGLE)]);
}

/** Relative to the image, so that a mark looks the same on the screen and in the saved file. */
export function getStrokeWidth({ width, height }: Size): number {
  return Math.max(width, height) * STROKE_WIDTH_FRACTION;
}

export function getFitScale(imageSize: Size, containerSize: Size): number {
  return Math.min(containerSize.width / imageSize.width, containerSize.height / imageSize.height);
}

export function getPointBounds(points: Point[]): Rect {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Stops at the image's edge, so that the shape is not distorted. */
export function translatePoints(points: Point[], offset: Point, imageSize: Size): Point[] {
  const bounds = getPointBounds(points);
  const offsetX = clampValue(Math.round(offset.x), -bounds.x, imageSize.width - bounds.x - bounds.width);
  const offsetY = clampValue(Math.round(offset.y), -bounds.y, imageSize.height - bounds.y - bounds.height);
  return points.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
}

/** Returns at most `MAX_POINT_COUNT` evenly spaced points, including the first and the last. */
export function downsamplePoints(points: Point[]): Point[] {
  const step = Math.ceil(points.length / (MAX_POINT_COUNT - 1));
  return points.filter((_point, index) => index % step === 0 || index === points.length - 1);
}
