import type { KeyValueStore } from '@pace/client/platform/device';

export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
}

export function createMemoryStore(): MemoryStore {
  const entries = new Map<string, string>();
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
}
