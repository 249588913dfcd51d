import type { ZodType } from 'zod/v3';

import { maskErrors } from '@/lib/core/errors';

import type { KeyValueStore } from '../interfaces';

interface LoadedDocument<Value> {
  /** Null when nothing is stored or the stored text is corrupt. */
  value: Value | null;
  isCorrupt: boolean;
}

/** One validated JSON value under `key`. */
export function createJsonDocument<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
) {
  return {
    async load(): Promise<LoadedDocument<Value>> {
      const text = await maskErrors('storage', `reading "${key}" failed`, () => store.getItem(key));
      try {
        return { value: text === null ? null : schema.parse(JSON.parse(text)), isCorrupt: false };
      } catch {
        return { value: null, isCorrupt: true };
      }
    },
    save: (value: Value) =>
      maskErrors('storage', `writing "${key}" failed`, () =>
        store.setItem(key, JSON.stringify(value)),
      ),
    remove: () => maskErrors('storage', `removing "${key}" failed`, () => store.removeItem(key)),
  };
}
