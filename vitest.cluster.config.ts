import { defineConfig } from 'vitest/config';
import base from './vitest.config.js';

/** Tests that start their own PostgreSQL and SeaweedFS. `npm run test:cluster` runs them. */
export default defineConfig({
  test: {
    ...base.test,
    include: ['server/test/cluster/*.cluster.ts'],
    fileParallelism: false,
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
