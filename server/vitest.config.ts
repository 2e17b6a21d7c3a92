import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,tests}/**/*.test.ts'],
    globalSetup: 'tests/helpers/globalSetup.ts',
    // Each worker holds a connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
