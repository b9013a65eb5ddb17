import { defineProject } from 'vitest/config';

// What needs neither React nor a phone. Components are Jest's.
export default defineProject({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    name: 'mobile',
    include: ['test/node/**/*.test.ts'],
    setupFiles: ['../../packages/domain/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
