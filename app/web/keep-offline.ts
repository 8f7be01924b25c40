/** Lets the pages open with no network. Browsers allow that only on https and localhost. */
export function keepOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
