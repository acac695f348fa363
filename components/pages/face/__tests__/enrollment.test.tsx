import { screen } from "@testing-library/react-native";

import templates from "@/dev/face/templates.json";
import { HttpError } from "@/dev/server/route";
import { setAppState } from "@/dev/testing/appState";
import { type RenderedApp, renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";
import { computeCosineSimilarity } from "@/services/face/vector";

const PROFILE_PATH = "/users/{id}/face-profile";

async function openConsent(): Promise<RenderedApp> {
  const app = await renderApp({
    role: "worker",
    url: "hourbeam://face",
    prepare({ server, user }) {
      user.faceStatus = "not_enrolled";
      server.database.faceTemplates = [];
    },
  });
  await pressButton("Set up my face");
  return app;
}

function getEnrollmentBodies({ server }: RenderedApp): unknown[] {
  return server.requests.filter(({ method }) => method === "put").map(({ body }) => body);
}

test("declining consent never asks for the camera", async () => {
  const { face } = await openConsent();
  face.setPermission("undetermined");

  await pressButton("Not now");

  expect(await screen.findByText("Needed to clock in")).toBeOnTheScreen();
  expect(face.state.getState().permission).toBe("undetermined");
});

test("three selfies store the template of the person in front of the camera", async () => {
  const { face, server } = await openConsent();
  face.setPerson("hopper");
  face.setPermission("undetermined");

  await pressButton("I agree");

  expect(await screen.findByText("Face is set up")).toBeOnTheScreen();
  const templateVector = server.database.faceTemplates[0]?.templateVector ?? [];
  expect(computeCosineSimilarity(templateVector, templates.hopper)).toBeGreaterThan(0.99);
});

test("the request holds the template and the consent, in the language that was read", async () => {
  const app = await openConsent();

  await pressButton("Español");
  await pressButton("Acepto");

  await screen.findByText("Rostro registrado");
  expect(getEnrollmentBodies(app)).toEqual([
    { templateVector: expect.any(Array), sampleCount: 3, modelVersion: 1, consentVersion: 1, consentLanguage: "es" },
  ]);
});

test("the consent's language does not change the app's", async () => {
  await openConsent();

  await pressButton("Español");
  await pressButton("Ahora no");

  expect(await screen.findByRole("button", { name: "Set up my face" })).toBeOnTheScreen();
});

test("the second selfie waits for a turn of the head", async () => {
  const { face } = await openConsent();
  face.setCondition("no_head_turn");

  await pressButton("I agree");

  expect(await screen.findByText("Turn a little to your left")).toBeOnTheScreen();
  expect(screen.getByText("Selfie 2 of 3")).toBeOnTheScreen();
});

test("selfies of two people are not saved", async () => {
  const app = await openConsent();
  app.face.setCondition("no_head_turn");
  await pressButton("I agree");
  await screen.findByText("Selfie 2 of 3");

  app.face.setPerson("hopper");
  app.face.setCondition("normal");

  expect(await screen.findByText("The selfies did not match")).toBeOnTheScreen();
  expect(getEnrollmentBodies(app)).toEqual([]);
});

test("a failed save is retried without new selfies", async () => {
  const { face, server } = await openConsent();
  const restoreRoute = server.failRequests("put", PROFILE_PATH, "network_error");
  await pressButton("I agree");
  await screen.findByText("Face setup was not saved");
  restoreRoute();
  face.setCondition("nobody");

  await pressButton("Retry");

  expect(await screen.findByText("Face is set up")).toBeOnTheScreen();
});

test("a face that the server refuses offers new selfies", async () => {
  const { server } = await openConsent();
  server.failRequests("put", PROFILE_PATH, new HttpError(409, "face_does_not_match"));

  await pressButton("I agree");

  expect(await screen.findByText("This is not the face on file")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retake selfies" })).toBeOnTheScreen();
});

test("a model fault saves no template", async () => {
  const app = await openConsent();
  app.face.setModelFault("nan");

  await pressButton("I agree");

  expect(await screen.findByText("Face check is not working")).toBeOnTheScreen();
  expect(getEnrollmentBodies(app)).toEqual([]);
});

test("a denied camera offers Settings", async () => {
  const { face, system } = await openConsent();
  face.setPermission("blocked");
  await pressButton("I agree");

  await pressButton("Settings");

  expect(screen.getByText("Camera needed to clock in")).toBeOnTheScreen();
  expect(system.openSettings).toHaveBeenCalledTimes(1);
});

test("enrollment continues after the camera is allowed in Settings", async () => {
  const { face } = await openConsent();
  face.setPermission("blocked");
  await pressButton("I agree");
  await screen.findByText("Camera needed to clock in");

  await setAppState("background");
  face.setPermission("granted");
  await setAppState("active");

  expect(await screen.findByText("Face is set up")).toBeOnTheScreen();
});

test("a camera prompt that is declined on Android does not reopen", async () => {
  const { cameraPermission, face } = await openConsent();
  face.setPermission("undetermined");
  const requestAccess = jest.spyOn(cameraPermission, "requestAccess").mockResolvedValue("denied");
  await pressButton("I agree");
  await screen.findByText("Camera needed to clock in");

  await setAppState("background");
  await setAppState("active");

  expect(requestAccess).toHaveBeenCalledTimes(1);
});
