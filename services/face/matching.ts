import type { FaceCapture } from "@/services/face/camera";
import { calibrateEmbedding, embedCapture } from "@/services/face/embedding";
import type { FaceModel } from "@/services/face/model";
import { addVectors, computeCosineSimilarity, normalizeVector, type Vector } from "@/services/face/vector";

const MIN_MATCH_SCORE = 0.8;

export function isMatchingScore(score: number): boolean {
  return score >= MIN_MATCH_SCORE;
}

/** Averages uncalibrated unit `embeddings` into a 128-value template. */
export function createTemplate(embeddings: Vector[]): number[] {
  return calibrateEmbedding(normalizeVector(embeddings.reduce(addVectors)));
}

export function scoreEmbedding(embedding: Vector, templateVector: Vector): number {
  return computeCosineSimilarity(calibrateEmbedding(embedding), templateVector);
}

export async function scoreCapture(model: FaceModel, capture: FaceCapture, templateVector: Vector): Promise<number> {
  return scoreEmbedding(await embedCapture(model, capture), templateVector);
}

/** Returns the template of `captures`, or null unless each pair of them matches: a blend would admit two people. */
export async function createEnrollmentTemplate(model: FaceModel, captures: FaceCapture[]): Promise<number[] | null> {
  const embeddings = await Promise.all(captures.map((capture) => embedCapture(model, capture)));
  const isOnePerson = embeddings.every((embedding, index) =>
    embeddings.slice(index + 1).every((other) => isMatchingScore(scoreEmbedding(embedding, calibrateEmbedding(other)))),
  );
  return isOnePerson ? createTemplate(embeddings) : null;
}
