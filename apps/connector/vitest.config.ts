import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'connector', setupFiles: ['../../packages/domain/test/seed.ts'], testTimeout: 60_000 },
});
