import { configDefaults, defineConfig } from 'vitest/config';

// Races and second nodes need a server with more than one connection.
const exclude = [
  ...configDefaults.exclude,
  ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts']),
];

/** These replace a module, so each needs the modules loaded afresh. */
const MOCKING = ['apps/server/src/guards/{generated-requests,other-customers}.test.ts'];

const shared = { testTimeout: 60_000, hookTimeout: 120_000, unstubEnvs: true, restoreMocks: true };

export default defineConfig({
  test: {
    globalSetup: 'apps/server/src/testing/global-setup.ts',
    projects: [
      { test: { ...shared, name: 'isolated', include: MOCKING, exclude } },
      {
        test: {
          ...shared,
          name: 'main',
          include: ['{packages,apps/server,apps/console,simulation}/**/*.test.ts'],
          exclude: [...exclude, ...MOCKING],
          // Loading the server takes longer than most files' tests, and it keeps no state outside its context.
          isolate: false,
        },
      },
    ],
  },
});
