import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    setupFiles: ['../../packages/domain/test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
