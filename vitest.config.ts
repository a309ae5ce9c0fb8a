import {defineConfig} from 'vitest/config';

const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

export default defineConfig({
  test: {
    include: ['{contract,server,scripts,bench}/**/*.test.ts'],
    exclude: onPostgres ? [] : ['**/*.postgres.test.ts'],
    setupFiles: ['server/test/support/setup.ts'],
    // A worker keeps its migrated database from one file to the next.
    isolate: false,
    // Bad input that makes memory grow fails the run, as does a hang.
    execArgv: ['--max-old-space-size=768'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
