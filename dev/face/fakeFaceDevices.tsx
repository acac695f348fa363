import { useEffect, useEffectEvent, useState } from "react";

import type { FaceAssets } from "@/dev/face/faceAssets";
import { FakeCameraPreview } from "@/dev/face/FakeCameraPreview";
import { type CameraCondition, createFrame, createScene, renderCapture } from "@/dev/face/frames";
import { type Person, PERSONS } from "@/dev/face/portraits";
import { createFakeState, type FakeState } from "@/dev/fakes/fakeState";
import type { Dependencies } from "@/services/dependencies";
import type { PermissionStatus } from "@/services/device";
import type { FaceCameraProps } from "@/services/face/camera";
import type { RasterImage } from "@/services/face/image";
import type { FaceModel } from "@/services/face/model";

const FRAME_INTERVAL_MS = 80;

export type ModelFault = "none" | "load_error" | "zeros" | "nan";

interface FaceDeviceState {
  person: Person;
  condition: CameraCondition;
  modelFault: ModelFault;
  permission: PermissionStatus;
}

export interface FakeFaceControls {
  state: FakeState<FaceDeviceState>;
  setPerson: (person: Person) => void;
  setCondition: (condition: CameraCondition) => void;
  setModelFault: (modelFault: ModelFault) => void;
  /** A request grants an `undetermined` permission and leaves any other unchanged. */
  setPermission: (permission: PermissionStatus) => void;
}

type FakeFaceDevices = Pick<Dependencies, "cameraPermission" | "faceModel" | "FaceCamera"> & { face: FakeFaceControls };

function createFakeCamera(state: FakeState<FaceDeviceState>, assets: FaceAssets): Dependencies["FaceCamera"] {
  const createCurrentScene = (frameIndex: number) =>
    createScene(state.getState().person, state.getState().condition, frameIndex);

  return function FakeFaceCamera({ shouldIncludeImage, onFrame, onError }: FaceCameraProps) {
    const [portraitImages, setPortraitImages] = useState<RasterImage[]>([]);
    const [frameIndex, setFrameIndex] = useState(0);

    const reportError = useEffectEvent(onError);
    const emitFrame = useEffectEvent((nextFrameIndex: number) => {
      const scene = createCurrentScene(nextFrameIndex);
      const portraitImage = shouldIncludeImage ? portraitImages[PERSONS.indexOf(scene.person)] : undefined;
      setFrameIndex(nextFrameIndex);
      onFrame({ ...createFrame(scene), image: portraitImage && renderCapture(scene, portraitImage).image });
    });

    useEffect(() => {
      Promise.all(PERSONS.map((person) => assets.decodeImage(assets.getPortraitUri(person)))).then(
        setPortraitImages,
        (error: unknown) => reportError(error),
      );
      let nextFrameIndex = 0;
      const timer = setInterval(() => emitFrame(nextFrameIndex++), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);

    return <FakeCameraPreview scene={createCurrentScene(frameIndex)} assets={assets} />;
  };
}

/** Wraps the real model with the fault that `state` selects. */
function createFaultInjectingModel(state: FakeState<FaceDeviceState>, model: FaceModel): FaceModel {
  async function loadWeights(): Promise<void> {
    if (state.getState().modelFault === "load_error") {
      throw new Error("Injected modelFault=load_error");
    }
    await model.loadWeights();
  }

  return {
    loadWeights,
    async runInference(input) {
      await loadWeights();
      const output = await model.runInference(input);
      const { modelFault } = state.getState();
      return modelFault === "none" ? output : output.fill(modelFault === "zeros" ? 0 : NaN);
    },
  };
}

/** Returns the face check's dependencies, with their controls as `face`. */
export function createFakeFaceDevices(assets: FaceAssets, storage?: Storage): FakeFaceDevices {
  const initialState: FaceDeviceState = {
    person: "collins",
    condition: "normal",
    modelFault: "none",
    permission: "granted",
  };
  const state = createFakeState("face", initialState, storage);

  return {
    cameraPermission: {
      getStatus: async () => state.getState().permission,
      async requestAccess() {
        if (state.getState().permission === "undetermined") {
          state.updateState({ permission: "granted" });
        }
        return state.getState().permission;
      },
    },
    faceModel: createFaultInjectingModel(state, assets.model),
    FaceCamera: createFakeCamera(state, assets),
    face: {
      state,
      setPerson: (person) => state.updateState({ person }),
      setCondition: (condition) => state.updateState({ condition }),
      setModelFault: (modelFault) => state.updateState({ modelFault }),
      setPermission: (permission) => state.updateState({ permission }),
    },
  };
}
