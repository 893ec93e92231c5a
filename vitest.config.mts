import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: [
      'packages/core/src/**/*.test.ts',
      'apps/mobile/src/{db,services}/**/*.test.ts',
      'dev/*.test.ts',
      'tests/integration/**/*.test.ts',
    ],
    setupFiles: ['tests/support/vitest-setup.ts'],
    testTimeout: 60_000,
  },
});
