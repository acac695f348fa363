import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { minutesToMilliseconds } from "date-fns";

import templates from "@/dev/face/templates.json";
import { type RenderedApp, renderApp } from "@/dev/testing/renderApp";
import { listUploadedItems } from "@/dev/testing/renderWorkerApp";
import { pressButton } from "@/dev/testing/userActions";
import type { AttemptRecord } from "@/services/face/attempts";
import calibration from "@/services/face/calibration.json";
import { addVectors, normalizeVector } from "@/services/face/vector";
import { saveUserRecord } from "@/services/storage/userRecords";

/** The button is disabled until the template has loaded. */
async function pressClockButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

function saveAttemptRecord({ store }: RenderedApp, userId: string, record: AttemptRecord): Promise<void> {
  return act(() => store.dispatch(saveUserRecord(`faceAttempts.${userId}.v1`, record)));
}

/** Returns a model output that has exactly `score` against the enrolled template. */
function createModelOutput(score: number): number[] {
  const { scoreOffset, channelIndices } = calibration;
  const rawCosine = (score - scoreOffset) / (1 - scoreOffset);
  const enrolled = normalizeVector(templates.collins.slice(0, -1));
  const [first = 0, second = 0, ...rest] = enrolled;
  const orthogonal = normalizeVector([-second, first, ...rest.fill(0)]);
  const embedding = addVectors(
    enrolled.map((value) => value * rawCosine),
    orthogonal.map((value) => value * Math.sqrt(1 - rawCosine ** 2)),
  );
  return Array.from({ length: 2 * 192 }, (_, channel) => embedding[channelIndices.indexOf(channel)] ?? 0);
}

test.each([
  ["nobody", "Put your face in the oval"],
  ["two_faces", "One face at a time"],
  ["eyes_closed", "Open your eyes"],
  ["turned_away", "Turn to the camera"],
  ["too_far", "Move closer"],
  ["too_dark", "Find more light"],
] as const)("the camera condition %s shows the hint %j", async (condition, expectedHint) => {
  const { face } = await renderApp({ role: "worker" });
  face.setCondition("no_blink");
  await pressClockButton("CLOCK IN");
  await screen.findByText("Blink once");

  face.setCondition(condition);

  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
});

test("closed eyes, then scores of 0.61, 0.72 and 0.79, log one mismatch and no entry", async () => {
  const app = await renderApp({ role: "worker" });
  const runInference = jest.spyOn(app.faceModel, "runInference");
  [0.61, 0.72, 0.79].forEach((score) => runInference.mockResolvedValueOnce(createModelOutput(score)));
  app.face.setCondition("eyes_closed");
  await pressClockButton("CLOCK IN");
  await screen.findByText("Open your eyes");

  app.face.setCondition("normal");
  await pressButton("Retry");
  await pressButton("Retry");

  expect(await screen.findByText(/try again in 10 minutes/)).toBeOnTheScreen();
  expect(await listUploadedItems(app)).toMatchObject([{ type: "face_mismatch", faceScore: expect.closeTo(0.79) }]);
});

test.each(["load_error", "zeros", "nan"] as const)(
  "the model fault %s uses no attempt and saves no entry",
  async (modelFault) => {
    const app = await renderApp({ role: "worker", prepare: ({ face }) => face.setModelFault(modelFault) });
    await pressClockButton("CLOCK IN");
    await screen.findByText("Face check is not working");

    app.face.setModelFault("none");
    app.face.setPerson("hopper");
    await pressButton("Retry");

    expect(await screen.findByText(/^2 tries left/)).toBeOnTheScreen();
    expect(await listUploadedItems(app)).toEqual([]);
  },
);

test("the attempt count survives a restart", async () => {
  const { restartApp } = await renderApp({ role: "worker", prepare: ({ face }) => face.setPerson("hopper") });
  await pressClockButton("CLOCK IN");
  await screen.findByText(/^2 tries left/);

  await restartApp();
  await pressClockButton("CLOCK IN");

  expect(await screen.findByText(/^1 try left/)).toBeOnTheScreen();
});

test("a match resets the attempt count", async () => {
  const app = await renderApp({ role: "worker" });
  await saveAttemptRecord(app, app.user.id, { mismatchCount: 2, blockedAtMs: null });
  await pressClockButton("CLOCK IN");
  await screen.findByRole("button", { name: "CLOCK OUT" });

  app.face.setPerson("hopper");
  await pressClockButton("CLOCK OUT");

  expect(await screen.findByText(/^2 tries left/)).toBeOnTheScreen();
});

test("another worker's block on the same phone does not stop a punch", async () => {
  const app = await renderApp({ role: "foreman" });
  await saveAttemptRecord(app, "another-worker", { mismatchCount: 0, blockedAtMs: Date.now() });

  await pressClockButton("CLOCK IN");

  expect(await screen.findByRole("button", { name: "CLOCK OUT" })).toBeOnTheScreen();
});

test("the block ends after 10 minutes", async () => {
  const app = await renderApp({ role: "worker", prepare: ({ face }) => face.setPerson("hopper") });
  await saveAttemptRecord(app, app.user.id, { mismatchCount: 2, blockedAtMs: null });
  await pressClockButton("CLOCK IN");
  await screen.findByText("Face check is locked");

  app.face.setPerson("collins");
  await saveAttemptRecord(app, app.user.id, {
    mismatchCount: 0,
    blockedAtMs: Date.now() - minutesToMilliseconds(10) + 500,
  });
  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "CLOCK OUT" })).toBeOnTheScreen();
});

test("closing the check while it is scoring saves no entry", async () => {
  const app = await renderApp({ role: "worker" });
  const inference = Promise.withResolvers<number[]>();
  const runInference = jest.spyOn(app.faceModel, "runInference").mockReturnValue(inference.promise);
  await pressClockButton("CLOCK IN");
  await waitFor(() => expect(runInference).toHaveBeenCalled());

  await pressButton("Close");
  await act(async () => inference.resolve(createModelOutput(0.95)));

  expect(await listUploadedItems(app)).toEqual([]);
});
