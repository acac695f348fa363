import { downsamplePoints, getFitScale, MAX_POINT_COUNT, toImagePoint, translatePoints } from "../annotation/geometry";
import { findShapeAtPoint, getLabelRect, type SceneLayout } from "../annotation/shapeLayout";
import type { Shape } from "../services/api";
import { INITIAL_ZOOM, scaleZoom } from "../viewer/zoom";

const IMAGE_SIZE = { width: 2048, height: 1536 };
const LAYOUT: SceneLayout = {
  imageSize: IMAGE_SIZE,
  font: { getGlyphIDs: (text) => [...text].map(() => 1), getGlyphWidths: (glyphIds) => glyphIds.map(() => 80) },
};

function createDiagonal(...coordinates: number[]) {
  return coordinates.map((coordinate) => ({ x: coordinate, y: coordinate }));
}

test("(180, 135) on a 360 × 270 canvas is (1024, 768) in a 2048 × 1536 image", () => {
  const scale = getFitScale(IMAGE_SIZE, { width: 360, height: 270 });

  expect(toImagePoint({ x: 180, y: 135 }, scale, IMAGE_SIZE)).toEqual({ x: 1024, y: 768 });
});

test("a shape moved past the edge stops there undistorted", () => {
  expect(translatePoints(createDiagonal(100, 300), { x: -500, y: -500 }, IMAGE_SIZE)).toEqual(createDiagonal(0, 200));
});

test.each([500, 998, 5_000])("a stroke of %d points is reduced to the limit and keeps its end", (pointCount) => {
  const points = createDiagonal(...Array(pointCount).keys());

  expect(downsamplePoints(points).length).toBeLessThanOrEqual(MAX_POINT_COUNT);
  expect(downsamplePoints(points).at(-1)).toBe(points.at(-1));
});

test("a long label in a corner fits inside the image", () => {
  const label: Shape = { type: "text", color: "red", points: createDiagonal(0), text: "W".repeat(60) };

  expect(getLabelRect(label, LAYOUT)).toMatchObject({ x: expect.closeTo(0), y: 0, width: expect.closeTo(2048) });
});

test("a tap selects the arrow inside a rectangle", () => {
  const rectangle: Shape = { type: "rectangle", color: "red", points: createDiagonal(0, 1000) };
  const arrow: Shape = { type: "arrow", color: "red", points: createDiagonal(400, 600) };

  expect(findShapeAtPoint([rectangle, arrow], { x: 500, y: 500 }, LAYOUT)).toBe(arrow);
});

test("a pinch keeps its focal point in place", () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: 250 }, { width: 400, height: 400 })).toEqual({
    scale: 2,
    x: 100,
    y: -50,
  });
});
