import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'domain', setupFiles: ['test/seed.ts'] } });
