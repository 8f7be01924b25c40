import { useSyncExternalStore } from 'react';
import { type AlertPermission, alertPermission, askToAlert } from '../../platform/alerts';
import { onPresenceChange } from '../../platform/presence';

let known: AlertPermission | undefined;
const watchers = new Set<() => void>();

async function check(): Promise<void> {
  known = await alertPermission();
  watchers.forEach((watcher) => watcher());
}

/** It can be changed in the system's settings while the guest is away. */
function watch(watcher: () => void): () => void {
  const stop = onPresenceChange(() => void check());
  watchers.add(watcher);
  void check();
  return () => {
    watchers.delete(watcher);
    stop();
  };
}

/** Undefined for the moment that it takes to find out. */
export function useAlertPermission(): AlertPermission | undefined {
  return useSyncExternalStore(watch, () => known);
}

export function askForAlerts(): void {
  void askToAlert().then(check, check);
}
