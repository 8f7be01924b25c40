import { repeat } from '../repeat.ts';
import type { Database } from './database.ts';

/** Runs the database's timed work every second. Returns the stop. */
export function startTimedWork({ owner }: Database): () => Promise<void> {
  return repeat('timed work', 1000, () => owner.query('select private.run_timed_work()'));
}
