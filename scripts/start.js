// `npm start`: whatever set-up is missing, then `virtual-queue serve` in this same process.
import { ensureBuild } from './setup.js';

ensureBuild();
process.argv.splice(2, 0, 'serve');
await import(new URL('../dist/server/cli.js', import.meta.url).href);
