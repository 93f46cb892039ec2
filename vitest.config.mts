import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['app/src/**/*.test.ts', 'dev/**/*.test.ts'],
    maxWorkers: 2,
  },
});
