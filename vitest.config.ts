import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./apps/mobile/src', import.meta.url)) } },
  test: {
    // The app's screens need React Native's presets, so Jest runs its `.test.tsx` files.
    include: ['{packages/*,backend,apps/mobile}/src/**/*.test.ts'],
    exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
    globalSetup: 'backend/src/testing/global-setup.ts',
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
