import { createSerialRunner } from "@/services/taskRunners";

/** Runs the loaded model once. The runtime may overwrite the returned buffer on its next run. */
export type RunInference = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array>;

export interface FaceModel {
  /** Loads the weights now, so that the first inference does not wait for them. */
  loadWeights(): Promise<void>;
  runInference(input: Float32Array<ArrayBuffer>): Promise<number[]>;
}

/** Wraps a runtime so that it loads once, retries a failed load, and never runs two inferences concurrently. */
export function createFaceModel(loadRuntime: () => Promise<RunInference>): FaceModel {
  let runtimePromise: Promise<RunInference> | null = null;
  const runSerially = createSerialRunner();

  function getRuntime(): Promise<RunInference> {
    runtimePromise ??= loadRuntime().catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  }

  return {
    async loadWeights() {
      await getRuntime();
    },
    runInference(input) {
      return runSerially(async () => {
        const runInference = await getRuntime();
        // fast-tflite reuses its output buffer. Without this copy, any two faces would score 1.0.
        return Array.from(await runInference(input));
      });
    },
  };
}
