import { Asset } from "expo-asset";
import { loadTensorflowModel } from "react-native-fast-tflite";

// eslint-disable-next-line import/no-unresolved -- The weights are downloaded only for a phone build.
import modelAssetId from "@/assets/models/MobileFaceNet.tflite";
import { createFaceModel, type RunInference } from "@/services/face/model";

async function loadTfliteRuntime(): Promise<RunInference> {
  // fast-tflite needs a URL, and an Android release build resolves an asset id to a bare resource name.
  const asset = await Asset.fromModule(modelAssetId).downloadAsync();
  if (asset.localUri === null) {
    throw new Error(`Asset name=${asset.name} has no localUri after downloadAsync`);
  }
  // An empty delegate list selects the CPU.
  const model = await loadTensorflowModel({ url: asset.localUri }, []);
  const inputLength = model.inputs[0]?.shape.reduce((product, dimension) => product * dimension, 1);

  return async (input) => {
    // fast-tflite ignores a failed input copy and would return the embedding of the previous input.
    if (input.length !== inputLength) {
      throw new Error(`input.length=${input.length}, expected ${inputLength}`);
    }
    const [output] = await model.run([input.buffer]);
    if (output === undefined) {
      throw new Error("model.run returned no output tensor");
    }
    return new Float32Array(output);
  };
}

export const faceModel = createFaceModel(loadTfliteRuntime);
