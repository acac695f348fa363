import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";

import type { RunInference } from "@/services/face/model";

/** Runs the real model on LiteRT's WebAssembly build, in place of the phone's fast-tflite. */
export async function loadLiteRtRuntime(wasmScriptPath: string, weights: string | Uint8Array): Promise<RunInference> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(wasmScriptPath));
  const model = await loadAndCompile(weights, { accelerator: "wasm" });

  return async (input) => {
    const inputTensor = new Tensor(input, model.getInputDetails()[0]?.shape);
    const [outputTensor] = await model.run(inputTensor);
    inputTensor.delete();
    if (outputTensor === undefined) {
      throw new Error("model.run returned no output tensor");
    }
    const output = Float32Array.from(outputTensor.toTypedArray());
    outputTensor.delete();
    return output;
  };
}
