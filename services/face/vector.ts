export type Vector = readonly number[];

function zipVectors(first: Vector, second: Vector): [number, number][] {
  if (first.length !== second.length) {
    throw new Error(`Vector lengths differ: first.length=${first.length}, second.length=${second.length}`);
  }
  return first.map((value, index) => [value, second[index] ?? NaN]);
}

export function addVectors(first: Vector, second: Vector): number[] {
  return zipVectors(first, second).map(([firstValue, secondValue]) => firstValue + secondValue);
}

/** Scales `vector` to unit length. Throws for zeros, NaN and infinities, which only a faulty model produces. */
export function normalizeVector(vector: Vector): number[] {
  const norm = Math.hypot(...vector);
  if (!Number.isFinite(norm) || norm === 0) {
    throw new Error(`vector has norm=${norm}, expected a finite positive value`);
  }
  return vector.map((value) => value / norm);
}

export function computeCosineSimilarity(first: Vector, second: Vector): number {
  const dotProduct = zipVectors(normalizeVector(first), normalizeVector(second)).reduce(
    (sum, [firstValue, secondValue]) => sum + firstValue * secondValue,
    0,
  );
  // Rounding can put the result just above 1, which is not a valid score.
  return Math.min(dotProduct, 1);
}
