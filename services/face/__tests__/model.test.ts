import { createFaceModel, type RunInference } from "@/services/face/model";

/** Behaves like fast-tflite: one output buffer, written before the run resolves. */
function createSharedBufferRuntime(): RunInference {
  const outputBuffer = new Float32Array(1);
  return async (input) => {
    outputBuffer.set(input);
    await new Promise((resolve) => setTimeout(resolve, 0));
    return outputBuffer;
  };
}

test("concurrent inferences keep their own outputs when the runtime reuses its buffer", async () => {
  const model = createFaceModel(async () => createSharedBufferRuntime());

  const outputs = await Promise.all([1, 2, 3].map((value) => model.runInference(Float32Array.of(value))));

  expect(outputs).toEqual([[1], [2], [3]]);
});

test("the weights load once", async () => {
  const loadRuntime = jest.fn(async () => createSharedBufferRuntime());
  const model = createFaceModel(loadRuntime);

  await model.loadWeights();
  await model.runInference(Float32Array.of(1));

  expect(loadRuntime).toHaveBeenCalledTimes(1);
});

test("a failed load is retried by the next inference", async () => {
  const model = createFaceModel(
    jest.fn().mockRejectedValueOnce(new Error("out of memory")).mockResolvedValue(createSharedBufferRuntime()),
  );

  await expect(model.runInference(Float32Array.of(1))).rejects.toThrow("out of memory");
  expect(await model.runInference(Float32Array.of(2))).toEqual([2]);
});
