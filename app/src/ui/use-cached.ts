import { useSyncExternalStore } from 'react';
import { type Cached, onCacheChange } from '../platform/cache';
import { onPresenceChange } from '../platform/presence';

/** Another tab may have changed a value while this one was away. */
function onChange(watcher: () => void): () => void {
  const stops = [onCacheChange(watcher), onPresenceChange(watcher)];
  return () => stops.forEach((stop) => stop());
}

export function useCached<Value>(value: Cached<Value>): Value | undefined {
  return useSyncExternalStore(onChange, value.get);
}
