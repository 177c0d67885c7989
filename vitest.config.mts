import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { include: ["src/**/*.test.ts", "test/release/*.test.ts"], testTimeout: 60_000 }
});
