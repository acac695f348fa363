import type { FaceCapture } from "@/services/face/camera";
import { type Point, type SimilarityTransform, transformPoint, warpImage } from "@/services/face/image";
import { sumBy } from "@/utils/sum";

export const ALIGNED_FACE_SIZE_PX = 112;

// Landmark positions in the model's training crops. The nose is omitted: ML Kit reports its base, the crops use its tip.
const REFERENCE_EYES: [Point, Point] = [
  { x: 38.2946, y: 51.6963 },
  { x: 73.5318, y: 51.5014 },
];
const REFERENCE_MOUTH_CORNERS: [Point, Point] = [
  { x: 41.5493, y: 92.3655 },
  { x: 70.7299, y: 92.2041 },
];

interface PointPair {
  from: Point;
  to: Point;
}

function getCentroid(points: Point[]): Point {
  return {
    x: sumBy(points, ({ x }) => x) / points.length,
    y: sumBy(points, ({ y }) => y) / points.length,
  };
}

/** Returns the least-squares similarity transform that maps each `from` onto its `to`. */
export function fitSimilarityTransform(pairs: PointPair[]): SimilarityTransform {
  const fromCentroid = getCentroid(pairs.map((pair) => pair.from));
  const toCentroid = getCentroid(pairs.map((pair) => pair.to));
  let dotSum = 0;
  let crossSum = 0;
  let squaredNormSum = 0;
  for (const pair of pairs) {
    const from = { x: pair.from.x - fromCentroid.x, y: pair.from.y - fromCentroid.y };
    const to = { x: pair.to.x - toCentroid.x, y: pair.to.y - toCentroid.y };
    dotSum += from.x * to.x + from.y * to.y;
    crossSum += from.x * to.y - from.y * to.x;
    squaredNormSum += from.x ** 2 + from.y ** 2;
  }

  const rotation = { scaledCos: dotSum / squaredNormSum, scaledSin: crossSum / squaredNormSum };
  const rotatedCentroid = transformPoint({ ...rotation, translation: { x: 0, y: 0 } }, fromCentroid);
  return { ...rotation, translation: { x: toCentroid.x - rotatedCentroid.x, y: toCentroid.y - rotatedCentroid.y } };
}

/** Pairing by x rather than by the detector's labels matters: swapped landmarks can make everyone match. */
function pairLeftToRight(
  [referenceLeft, referenceRight]: [Point, Point],
  [first, second]: [Point, Point],
): PointPair[] {
  const [left, right] = first.x <= second.x ? [first, second] : [second, first];
  return [
    { from: referenceLeft, to: left },
    { from: referenceRight, to: right },
  ];
}

/** Returns the face as 112 x 112 RGB values from 0 to 255, with its landmarks at the reference positions. */
export function alignFace({ image, landmarks }: FaceCapture): Float32Array {
  const referenceToImage = fitSimilarityTransform([
    ...pairLeftToRight(REFERENCE_EYES, landmarks.eyes),
    ...pairLeftToRight(REFERENCE_MOUTH_CORNERS, landmarks.mouthCorners),
  ]);
  return warpImage(image, referenceToImage, { width: ALIGNED_FACE_SIZE_PX, height: ALIGNED_FACE_SIZE_PX });
}
