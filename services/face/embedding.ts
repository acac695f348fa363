import { ALIGNED_FACE_SIZE_PX, alignFace } from "@/services/face/alignment";
import calibration from "@/services/face/calibration.json";
import type { FaceCapture } from "@/services/face/camera";
import { RGB_CHANNEL_COUNT } from "@/services/face/image";
import type { FaceModel } from "@/services/face/model";
import { addVectors, normalizeVector, type Vector } from "@/services/face/vector";

/** Templates of different versions are not comparable. */
export const FACE_MODEL_VERSION = 1;

const MODEL_OUTPUT_CHANNEL_COUNT = 192;
const PIXEL_MEAN = 127.5;
const PIXEL_SCALE = 128;

/** Builds the [2, 112, 112, 3] input tensor: `alignedFace`, then its horizontal mirror. */
function createModelInput(alignedFace: Float32Array): Float32Array<ArrayBuffer> {
  const input = new Float32Array(2 * alignedFace.length);
  alignedFace.forEach((value, index) => {
    const column = Math.floor(index / RGB_CHANNEL_COUNT) % ALIGNED_FACE_SIZE_PX;
    const mirroredColumn = ALIGNED_FACE_SIZE_PX - 1 - column;
    const mirroredIndex = index + (mirroredColumn - column) * RGB_CHANNEL_COUNT;
    const scaledValue = (value - PIXEL_MEAN) / PIXEL_SCALE;
    input[index] = scaledValue;
    input[alignedFace.length + mirroredIndex] = scaledValue;
  });
  return input;
}

/** Returns the uncalibrated unit embedding (127 values) of a 112 x 112 RGB face. */
export async function embedAlignedFace(model: FaceModel, alignedFace: Float32Array): Promise<number[]> {
  const output = await model.runInference(createModelInput(alignedFace));
  const channels = addVectors(output.slice(0, MODEL_OUTPUT_CHANNEL_COUNT), output.slice(MODEL_OUTPUT_CHANNEL_COUNT));
  return normalizeVector(calibration.channelIndices.map((index) => channels[index] ?? NaN));
}

export async function embedCapture(model: FaceModel, capture: FaceCapture): Promise<number[]> {
  return embedAlignedFace(model, alignFace(capture));
}

/**
 * Appends a constant to a unit `embedding`, giving the 128-value vector that is stored and compared.
 * The cosine of two results is `scoreOffset + (1 - scoreOffset) * rawCosine`. See docs/face-check.md.
 */
export function calibrateEmbedding(embedding: Vector): number[] {
  const { scoreOffset } = calibration;
  return [...embedding.map((value) => value * Math.sqrt(1 - scoreOffset)), Math.sqrt(scoreOffset)];
}
