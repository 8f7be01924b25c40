import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { logFailure } from '../log.ts';
import { messageOf, StartupError } from '../startup-error.ts';

/** Makes the folder and keeps other servers out of it. Returns the release. */
export async function claimDataFolder(folder: string): Promise<() => Promise<void>> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return await lock(folder, {
      lockfilePath: join(folder, 'server.lock'),
      // Waits just long enough for a killed server's lock to go stale.
      stale: 3000,
      update: 1000,
      retries: { retries: 18, factor: 1, minTimeout: 250 },
      onCompromised: (error) => logFailure('lost the lock on the data folder', error),
    });
  } catch (error) {
    throw new StartupError(
      (error as NodeJS.ErrnoException).code === 'ELOCKED'
        ? `Another Virtual Queue server is using ${folder}. Stop it, or choose another folder with --data.`
        : `Cannot keep data in ${folder} (${messageOf(error)}). Choose another folder with --data.`,
    );
  }
}
