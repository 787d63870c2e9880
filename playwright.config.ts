import { defineConfig } from "@playwright/test";

import { chromiumOptions, PHONE_VIEWPORT } from "./dev/chromium";

const PORT = 8765;

// Set this to try the tests against a running `npm run dev` in place of the built preview.
const running = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: running ?? `http://127.0.0.1:${PORT}`,
    viewport: PHONE_VIEWPORT,
    launchOptions: chromiumOptions,
    actionTimeout: 20_000,
  },
  webServer: running
    ? undefined
    : { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
