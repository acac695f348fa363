import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(appState: AppStateStatus) => void>();

export function resetAppState(): void {
  listeners.clear();
  Object.assign(AppState, {
    currentState: "active",
    addEventListener(_type: "change", listener: (appState: AppStateStatus) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  Object.assign(AppState, { currentState: appState });
  await act(async () => listeners.forEach((listener) => listener(appState)));
}
