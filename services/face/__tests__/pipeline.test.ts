import { createScene, renderCapture, type Scene } from "@/dev/face/frames";
import { nodeFaceAssets } from "@/dev/face/nodeFaceAssets";
import { type Person, PERSONS, PORTRAITS } from "@/dev/face/portraits";
import templates from "@/dev/face/templates.json";
import { ALIGNED_FACE_SIZE_PX } from "@/services/face/alignment";
import type { FaceCapture } from "@/services/face/camera";
import { calibrateEmbedding, embedAlignedFace, embedCapture } from "@/services/face/embedding";
import { createEnrollmentTemplate, createTemplate, isMatchingScore, scoreCapture } from "@/services/face/matching";
import { computeCosineSimilarity } from "@/services/face/vector";

import goldenVector from "./goldenVector.json";

const { model } = nodeFaceAssets;

async function loadPortrait(person: Person): Promise<FaceCapture> {
  const image = await nodeFaceAssets.decodeImage(nodeFaceAssets.getPortraitUri(person));
  return { image, landmarks: PORTRAITS[person].landmarks };
}

async function createCapture(person: Person, overrides: Partial<Scene> = {}): Promise<FaceCapture> {
  return renderCapture({ ...createScene(person, "normal", 0), ...overrides }, (await loadPortrait(person)).image);
}

test("the model and calibration reproduce TensorFlow's golden vector", async () => {
  const indices = Array.from({ length: ALIGNED_FACE_SIZE_PX }, (_, index) => index);
  const gradient = indices.flatMap((row) =>
    indices.flatMap((column) => [0, 10, 20].map((offset) => row + column + offset)),
  );

  const vector = calibrateEmbedding(await embedAlignedFace(model, Float32Array.from(gradient)));

  expect(vector).toEqual(goldenVector.map((value) => expect.closeTo(value, 4)));
});

test("the two portraits score the reference value against each other", async () => {
  const template = createTemplate([await embedCapture(model, await loadPortrait("collins"))]);

  expect(await scoreCapture(model, await loadPortrait("hopper"), template)).toBeCloseTo(0.618, 2);
});

test.each(PERSONS)("%s matches their template when rotated, scaled and relit", async (person) => {
  const capture = await createCapture(person, { rollDegrees: 25, faceWidthRatio: 0.4, brightnessGain: 0.5 });

  expect(isMatchingScore(await scoreCapture(model, capture, templates[person]))).toBe(true);
});

test.each([
  ["hopper", "collins"],
  ["collins", "hopper"],
] as const)("%s is refused against the template of %s", async (person, enrolledPerson) => {
  const score = await scoreCapture(model, await createCapture(person), templates[enrolledPerson]);

  expect(isMatchingScore(score)).toBe(false);
});

test.each(PERSONS)("enrolling %s reproduces the committed template", async (person) => {
  const captures = await Promise.all([-4, 0, 4].map((rollDegrees) => createCapture(person, { rollDegrees })));

  const template = await createEnrollmentTemplate(model, captures);

  expect(computeCosineSimilarity(template ?? [], templates[person])).toBeGreaterThan(0.99);
});

test("enrollment refuses selfies of two people", async () => {
  const captures = await Promise.all([createCapture("collins"), createCapture("collins"), createCapture("hopper")]);

  expect(await createEnrollmentTemplate(model, captures)).toBeNull();
});
