import { defineConfig } from 'vitest/config';

// Apart from the other tests, since it needs the npm registry.
export default defineConfig({
  test: { include: ['server/test/install/installs.ts'], testTimeout: 1_200_000 },
});
