import { setTimeout as sleep } from 'node:timers/promises';
import { logFailure } from '../log.ts';
import type { Database } from './database.ts';

/** Runs the database's timed work every second. Returns the stop. */
export function startTimedWork({ owner }: Database): () => Promise<void> {
  const stopping = new AbortController();

  const running = (async (): Promise<void> => {
    do {
      await owner.query('select private.run_timed_work()').catch((error: unknown) => {
        logFailure('timed work failed', error);
      });
    } while (await sleep(1000, true, { signal: stopping.signal }).catch(() => false));
  })();

  return async () => {
    stopping.abort();
    await running;
  };
}
