import {defineConfig} from 'vitest/config';

/** These need something built first, so each runs only in its own mode. */
const BY_MODE: Record<string, string> = {
  install: 'server/**/*.install.test.ts',
  phone: 'scripts/**/*.phone.test.ts',
};
const EMBEDDED_TESTS = 'server/test/operations/demo.test.ts';
const POSTGRES_TESTS = 'server/**/*.postgres.test.ts';

export default defineConfig(({mode}) => ({
  test: {
    include: [BY_MODE[mode] ?? '{contract,server,scripts,bench}/**/*.test.ts'],
    exclude: [
      ...(BY_MODE[mode] ? [] : Object.values(BY_MODE)),
      process.env.TEST_POSTGRES_URL ? EMBEDDED_TESTS : POSTGRES_TESTS,
    ],
    setupFiles: ['server/test/support/setup.ts'],
    // A worker keeps its migrated database from one file to the next.
    isolate: false,
    maxWorkers: '100%',
    // Bad input that makes memory grow fails the run, as does a hang.
    execArgv: ['--max-old-space-size=768'],
    testTimeout: mode === 'install' ? 600_000 : 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 10_000}},
  },
}));
