import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/support/chromium";

const BUILD_URL = "http://127.0.0.1:8090";

// Set APP_URL to test a running `npm run dev` instead of the output of `npm run build:dev`.
const appUrl = process.env.APP_URL;

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: appUrl ?? BUILD_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" }
  },
  webServer: appUrl
    ? undefined
    : {
        command: "sirv dev/dist --host 127.0.0.1 --port 8090 --quiet",
        cwd: __dirname,
        url: BUILD_URL
      }
});
