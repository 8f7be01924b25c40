import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'virtual-queue' });
/** What a full device could not store, so that a guest can still join. */
const unstored = new Map<string, string>();

/** Text by key. supabase-js keeps its session here. */
export const textStore = {
  getItem: (key: string): string | null => unstored.get(key) ?? mmkv.getString(key) ?? null,
  setItem(key: string, value: string): void {
    try {
      mmkv.set(key, value);
      unstored.delete(key);
    } catch {
      unstored.set(key, value);
    }
  },
  removeItem(key: string): void {
    mmkv.remove(key);
    unstored.delete(key);
  },
};

export interface Cached<Value> {
  get: () => Value | undefined;
  set: (value: Value | undefined) => void;
}

/** One typed value, kept on this device. */
export function cached<Value>(key: string): Cached<Value> {
  return {
    get: () => (JSON.parse(textStore.getItem(key) ?? 'null') as Value | null) ?? undefined,
    set: (value) => (value === undefined ? textStore.removeItem(key) : textStore.setItem(key, JSON.stringify(value))),
  };
}
