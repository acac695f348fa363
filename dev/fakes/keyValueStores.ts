import type { EnumerableKeyValueStore, KeyValueStore } from "@/services/device";

interface MemoryStore extends EnumerableKeyValueStore {
  values: Map<string, string>;
}

export function createMemoryStore(): MemoryStore {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()].sort(),
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createBrowserKeychain(storage: Storage): KeyValueStore {
  return {
    getItem: async (key) => storage.getItem(`fake/keychain/${key}`),
    setItem: async (key, value) => storage.setItem(`fake/keychain/${key}`, value),
    removeItem: async (key) => storage.removeItem(`fake/keychain/${key}`),
  };
}
