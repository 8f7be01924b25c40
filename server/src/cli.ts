import { Command } from 'commander';
import { logFailure } from './log.ts';
import { serve } from './serve.ts';
import { addSettingOptions, parseSettings } from './settings.ts';
import { StartupError } from './startup-error.ts';

const program = new Command('virtual-queue').description("Hold a place in a venue's line from anywhere.");

addSettingOptions(program.command('serve'))
  .description('run the queue, its pages and its database on this machine')
  .action(async (given: Record<string, string>) => {
    const stop = await serve(parseSettings(given));
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => {
        stop().then(
          () => process.exit(0),
          (error: unknown) => {
            logFailure('could not stop cleanly', error);
            process.exit(1);
          },
        );
      });
    }
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
