import { render } from "@testing-library/react-native";
import { Camera, type Frame, HybridFrameConverter, useFrameOutput } from "react-native-vision-camera";

import { FaceCamera } from "../FaceCamera";

const FRAME_OUTPUT = { name: "frameOutput" };
const PIXELS = Uint8Array.of(10, 20, 30, 255);
const FRAME = {
  width: 1,
  height: 1,
  getPlanes: () => [{ bytesPerRow: 1, getPixelBuffer: () => new ArrayBuffer(1) }],
  dispose: () => undefined,
} as unknown as Frame;

jest.mock("react-native-vision-camera", () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  HybridFrameConverter: { convertFrameToImage: jest.fn() },
  useFrameOutput: jest.fn(),
}));
jest.mock("react-native-vision-camera-face-detector", () => ({ useFaceDetector: () => ({ detectFaces: () => [] }) }));

test("attaches no photo or video output, which could write a file", async () => {
  (useFrameOutput as jest.Mock).mockReturnValue(FRAME_OUTPUT);

  await render(<FaceCamera shouldIncludeImage onFrame={jest.fn()} onError={jest.fn()} />);

  expect((Camera as unknown as jest.Mock).mock.lastCall[0].outputs).toEqual([FRAME_OUTPUT]);
});

test("reads the pixels of a frame without saving its image", async () => {
  const image = {
    toRawPixelData: () => ({ buffer: PIXELS.buffer, width: 1, height: 1, pixelFormat: "RGBA" }),
    saveToFileAsync: jest.fn(),
    saveToTemporaryFileAsync: jest.fn(),
    dispose: () => undefined,
  };
  (HybridFrameConverter.convertFrameToImage as jest.Mock).mockReturnValue(image);
  const { promise: cameraFrame, resolve, reject } = Promise.withResolvers<unknown>();
  await render(<FaceCamera shouldIncludeImage onFrame={resolve} onError={reject} />);

  jest.mocked(useFrameOutput).mock.lastCall?.[0].onFrame?.(FRAME);

  expect(await cameraFrame).toMatchObject({ image: { pixels: PIXELS } });
  expect(image.saveToFileAsync).not.toHaveBeenCalled();
  expect(image.saveToTemporaryFileAsync).not.toHaveBeenCalled();
});
