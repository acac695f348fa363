import type { Unsubscribe } from "@/services/device";

export interface FakeState<State> {
  getState: () => State;
  updateState: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** The observable state of one fake. With `storage`, it survives a reload of the preview. */
export function createFakeState<State>(name: string, initialState: State, storage?: Storage): FakeState<State> {
  const storageKey = `fake/${name}`;
  const listeners = new Set<() => void>();
  let state: State = { ...initialState, ...JSON.parse(storage?.getItem(storageKey) ?? "{}") };

  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      storage?.setItem(storageKey, JSON.stringify(state));
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
