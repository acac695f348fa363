import { type AxiosAdapter, AxiosError } from "axios";

import { createFakeState, type FakeState } from "@/dev/fakes/fakeState";
import type { NetworkMonitor } from "@/services/device";

export interface FakeNetwork extends NetworkMonitor {
  state: FakeState<{ isConnected: boolean }>;
  setConnected: (isConnected: boolean) => void;
  /** Fails every request while disconnected. */
  httpAdapter: AxiosAdapter;
}

export function createFakeNetwork(sendRequest: AxiosAdapter, storage?: Storage): FakeNetwork {
  const state = createFakeState("network", { isConnected: true }, storage);

  return {
    state,
    setConnected: (isConnected) => state.updateState({ isConnected }),
    addListener(listener) {
      listener(state.getState().isConnected);
      return state.subscribe(() => listener(state.getState().isConnected));
    },
    async httpAdapter(config) {
      if (!state.getState().isConnected) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      return sendRequest(config);
    },
  };
}
