import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  build: { ssr: 'src/cli.ts', outDir: '../dist/server', emptyOutDir: true, target: 'node20' },
});
