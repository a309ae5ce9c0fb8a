import {resolve} from 'node:path';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const here = (path: string) => resolve(import.meta.dirname, path);

/** The mode `demo` swaps the entry point, so the production build holds nothing of the demo. */
export default defineConfig(({mode}) => ({
  root: here('web'),
  logLevel: 'warn',
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  resolve: {alias: mode === 'demo' ? {'/main.tsx': here('web/demo/main.tsx')} : {}},
  build: {
    outDir: here(mode === 'demo' ? 'dist/web-demo' : 'dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      // Libraries written for Metro warn about code that the web never runs.
      onLog: (level, log, report) => log.message.includes('node_modules/') || report(level, log),
      checks: {pluginTimings: false},
    },
  },
}));
