import { fitSimilarityTransform } from "@/services/face/alignment";
import { measureMeanLuma, type RasterImage, transformPoint, warpImage } from "@/services/face/image";

function samplePixel(image: RasterImage, x = 0, y = 0): number[] {
  return [...warpImage(image, { scaledCos: 1, scaledSin: 0, translation: { x, y } }, { width: 1, height: 1 })];
}

function createImage(channelOrder: string, bytes: number[], width = 1, height = 1): RasterImage {
  return { channelOrder, pixels: Uint8Array.from(bytes), width, height };
}

test.each([
  ["RGB", [10, 20, 30]],
  ["RGBA", [10, 20, 30, 255]],
  ["BGRA", [30, 20, 10, 255]],
  ["XRGB", [0, 10, 20, 30]],
])("%s pixels are read as RGB", (channelOrder, bytes) => {
  expect(samplePixel(createImage(channelOrder, bytes))).toEqual([10, 20, 30]);
});

test("row padding is skipped", () => {
  const image = createImage("RGB", [1, 2, 3, 0, 0, 4, 5, 6, 0, 0], 1, 2);

  expect(samplePixel(image, 0, 1)).toEqual([4, 5, 6]);
});

test("a position between pixels is interpolated", () => {
  expect(samplePixel(createImage("RGB", [0, 0, 0, 100, 200, 40], 2), 0.25)).toEqual([25, 50, 10]);
});

test("a position outside the image is black", () => {
  expect(samplePixel(createImage("RGB", [9, 9, 9, 9, 9, 9], 1, 2), 1, 0)).toEqual([0, 0, 0]);
});

test("an unknown channel order is an error", () => {
  expect(() => samplePixel(createImage("unknown", [1, 2, 3, 4]))).toThrow("channelOrder=unknown");
});

test("a truncated buffer is an error", () => {
  expect(() => samplePixel(createImage("RGBA", [1, 2, 3]))).toThrow("pixels.length=3");
});

test("the mean luma ignores a bright border around a dark center", () => {
  const lumaBytes = new Uint8Array(32 * 32).fill(255).fill(20, 8 * 32, 24 * 32);

  expect(measureMeanLuma(lumaBytes, { width: 32, height: 32, bytesPerRow: 32 })).toBe(20);
});

test("fitting recovers a rotation, scale and translation", () => {
  const expected = { scaledCos: 1.5, scaledSin: -0.5, translation: { x: 40, y: -8 } };
  const points = [
    { x: 0, y: 0 },
    { x: 8, y: 0 },
    { x: 0, y: 4 },
    { x: 8, y: 12 },
  ];

  expect(fitSimilarityTransform(points.map((from) => ({ from, to: transformPoint(expected, from) })))).toEqual(
    expected,
  );
});
