import { embedAlignedFace } from "@/services/face/embedding";
import { createTemplate, isMatchingScore, scoreEmbedding } from "@/services/face/matching";
import { createFaceModel } from "@/services/face/model";

test.each([
  [0.8, true],
  [0.7999, false],
  [NaN, false],
])("a score of %d matching is %s", (score, expected) => {
  expect(isMatchingScore(score)).toBe(expected);
});

test.each([
  [[1, 0], 1],
  [[0, 1], 0.54],
  [[-1, 0], 0.08],
])("calibration scores the embedding %j against [1, 0] as %d", (embedding, expected) => {
  expect(scoreEmbedding(embedding, createTemplate([[1, 0]]))).toBeCloseTo(expected, 6);
});

test("a template of another length is an error", () => {
  expect(() => scoreEmbedding([1, 0], [1, 0, 0, 0])).toThrow("Vector lengths differ");
});

test.each([0, NaN, Infinity])("a model output of %d is an error", async (value) => {
  const model = createFaceModel(async () => async () => new Float32Array(2 * 192).fill(value));

  await expect(embedAlignedFace(model, new Float32Array(112 * 112 * 3))).rejects.toThrow("norm=");
});
