import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'virtual-queue' });

export interface Cached<Value> {
  get: () => Value | undefined;
  set: (value: Value | undefined) => void;
}

/** One typed value, kept on this device. */
export function cached<Value>(key: string): Cached<Value> {
  return {
    get: () => (JSON.parse(mmkv.getString(key) ?? 'null') as Value | null) ?? undefined,
    set: (value) => (value === undefined ? void mmkv.remove(key) : mmkv.set(key, JSON.stringify(value))),
  };
}

/** Where supabase-js keeps its session. */
export const sessionStore = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};
