import { createFrame, createScene, type Scene } from "@/dev/face/frames";
import { INITIAL_BLINK_STATE } from "@/services/face/blink";
import type { CameraFrame, DetectedFace } from "@/services/face/camera";
import type { Pose } from "@/services/face/captureChecks";
import { evaluateFrame, type FrameEvaluation } from "@/services/face/frameEvaluation";

function createTestFrame(scene: Partial<Scene> = {}, face: Partial<DetectedFace> = {}): CameraFrame {
  const frame = createFrame({ ...createScene("collins", "no_blink", 0), ...scene });
  return {
    ...frame,
    faces: frame.faces.map((detectedFace) => ({ ...detectedFace, ...face })),
    image: { pixels: new Uint8Array(3), width: 1, height: 1, channelOrder: "RGB" },
  };
}

const OPEN_FRAME = createTestFrame();
const CLOSED_FRAME = createTestFrame({ areEyesOpen: false });
const BLINK_FRAMES = [OPEN_FRAME, CLOSED_FRAME, OPEN_FRAME];

function evaluateAfter(earlierFrames: CameraFrame[], frame: CameraFrame, pose: Pose = "any"): FrameEvaluation {
  const blinkState = earlierFrames.reduce(
    (state, earlierFrame) => evaluateFrame(earlierFrame, pose, state).blinkState,
    INITIAL_BLINK_STATE,
  );
  return evaluateFrame(frame, pose, blinkState);
}

test.each([
  [-20, true],
  [20, true],
  [-21, false],
  [21, false],
  [NaN, false],
])("capturing at a yaw of %d degrees is %s", (yawDegrees, expected) => {
  expect(evaluateAfter(BLINK_FRAMES, createTestFrame({ yawDegrees })).capture !== undefined).toBe(expected);
});

test.each([
  ["no_face", createTestFrame({ faceCount: 0 })],
  ["multiple_faces", createTestFrame({ faceCount: 2 })],
  ["too_dark", createTestFrame({ brightnessGain: 0.2 })],
  ["too_far", createTestFrame({ faceWidthRatio: 0.2 })],
  ["too_close", createTestFrame({ faceWidthRatio: 1 })],
  ["off_center", createTestFrame({}, { bounds: { x: 0, y: 0, width: 80, height: 80 } })],
  ["face_camera", createTestFrame({}, { landmarks: undefined })],
  ["open_eyes", CLOSED_FRAME],
])("a frame that needs the hint %s is not captured", (expectedHint, frame) => {
  const { hint, capture } = evaluateAfter(BLINK_FRAMES, frame);

  expect({ hint, capture }).toEqual({ hint: expectedHint, capture: undefined });
});

test("an unknown eye state is not captured", () => {
  expect(
    evaluateAfter(BLINK_FRAMES, createTestFrame({}, { leftEyeOpenProbability: undefined })).capture,
  ).toBeUndefined();
});

test.each([
  ["straight", 12, "face_camera"],
  ["straight", 3, "hold_still"],
  ["left", 0, "turn_left"],
  ["left", 12, "hold_still"],
  ["left", 21, "turn_less"],
  ["right", 12, "turn_right"],
  ["right", -12, "hold_still"],
] as const)("the %s pose at a yaw of %d degrees gives the hint %s", (pose, yawDegrees, expectedHint) => {
  expect(evaluateAfter(BLINK_FRAMES, createTestFrame({ yawDegrees }), pose).hint).toBe(expectedHint);
});

test.each([
  ["eyes that stay open", [OPEN_FRAME, OPEN_FRAME]],
  ["eyes that start closed", [CLOSED_FRAME]],
  ["a wink", [OPEN_FRAME, createTestFrame({}, { leftEyeOpenProbability: 0.05 })]],
  [
    "a blink by another tracked face",
    [true, false, true].map((areEyesOpen) => createTestFrame({ areEyesOpen }, { trackingId: 9 })),
  ],
  ["a blink before the face left the frame", [...BLINK_FRAMES, createTestFrame({ faceCount: 0 })]],
  ["a blink before a second face appeared", [...BLINK_FRAMES, createTestFrame({ faceCount: 2 })]],
])("a blink is still required after %s", (_description, earlierFrames) => {
  expect(evaluateAfter(earlierFrames, OPEN_FRAME).hint).toBe("blink");
});
