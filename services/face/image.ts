export const RGB_CHANNEL_COUNT = 3;
const LUMA_SAMPLE_STEP_PX = 8;

export interface Point {
  x: number;
  y: number;
}

export interface RasterImage {
  /** Rows of equal length, which may end in padding bytes. */
  pixels: Uint8Array;
  width: number;
  height: number;
  /** One letter per byte of a pixel, such as "RGB", "RGBA" or "BGRX". */
  channelOrder: string;
}

/** Rotation, uniform scale and translation. */
export interface SimilarityTransform {
  scaledCos: number;
  scaledSin: number;
  translation: Point;
}

export function transformPoint({ scaledCos, scaledSin, translation }: SimilarityTransform, { x, y }: Point): Point {
  return { x: scaledCos * x - scaledSin * y + translation.x, y: scaledSin * x + scaledCos * y + translation.y };
}

function getRgbOffsets({ pixels, width, height, channelOrder }: RasterImage): number[] {
  const offsets = ["R", "G", "B"].map((channel) => channelOrder.indexOf(channel));
  if (offsets.includes(-1)) {
    throw new Error(`channelOrder=${channelOrder} does not contain R, G and B`);
  }
  const minByteCount = width * height * channelOrder.length;
  if (pixels.length < minByteCount) {
    throw new Error(`pixels.length=${pixels.length}, expected at least ${minByteCount}`);
  }
  return offsets;
}

/**
 * Resamples `image` bilinearly into `outputSize` RGB values from 0 to 255.
 * `outputToSource` maps an output pixel to its position in `image`; positions outside `image` are black.
 */
export function warpImage(
  image: RasterImage,
  outputToSource: SimilarityTransform,
  outputSize: { width: number; height: number },
): Float32Array {
  const { pixels, width, height } = image;
  const rgbOffsets = getRgbOffsets(image);
  const bytesPerPixel = image.channelOrder.length;
  const bytesPerRow = Math.floor(pixels.length / height);
  const readByte = (column: number, row: number, offset: number): number =>
    column >= 0 && column < width && row >= 0 && row < height
      ? (pixels[row * bytesPerRow + column * bytesPerPixel + offset] ?? 0)
      : 0;

  const output = new Float32Array(outputSize.width * outputSize.height * RGB_CHANNEL_COUNT);
  let outputIndex = 0;
  for (let y = 0; y < outputSize.height; y++) {
    for (let x = 0; x < outputSize.width; x++) {
      const source = transformPoint(outputToSource, { x, y });
      const column = Math.floor(source.x);
      const row = Math.floor(source.y);
      const xFraction = source.x - column;
      for (const offset of rgbOffsets) {
        const top = interpolateLinear(readByte(column, row, offset), readByte(column + 1, row, offset), xFraction);
        const bottom = interpolateLinear(
          readByte(column, row + 1, offset),
          readByte(column + 1, row + 1, offset),
          xFraction,
        );
        output[outputIndex++] = interpolateLinear(top, bottom, source.y - row);
      }
    }
  }
  return output;
}

function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Averages a sparse grid over the central half of a luma plane, where the guide puts the face. */
export function measureMeanLuma(
  lumaBytes: Uint8Array,
  plane: { width: number; height: number; bytesPerRow: number },
): number {
  "worklet";
  const { width, height, bytesPerRow } = plane;
  let lumaSum = 0;
  let sampleCount = 0;
  for (let row = Math.floor(height / 4); row < (height * 3) / 4; row += LUMA_SAMPLE_STEP_PX) {
    for (let column = Math.floor(width / 4); column < (width * 3) / 4; column += LUMA_SAMPLE_STEP_PX) {
      lumaSum += lumaBytes[row * bytesPerRow + column] ?? 0;
      sampleCount++;
    }
  }
  return lumaSum / sampleCount;
}
