import { defineConfig } from "@playwright/test"
import which from "which"

const DEV_PORT = 4173
const BUILD_PORT = 4174
const VITE_OPTIONS = "--config dev/vite.config.mts --logLevel warn"

const reuseExistingServer = !process.env.CI

export default defineConfig({
  fullyParallel: true,
  outputDir: "build/test-results",
  reporter: "dot",
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 60_000,
    baseURL: `http://localhost:${BUILD_PORT}`,
    hasTouch: true,
    timezoneId: "Europe/London",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      // Emulating a GPU doubles the duration on a machine that has none.
      args: ["--disable-gpu"],
    },
  },
  // The journeys exercise `npm run dev`. The other projects open many pages, and a build is faster.
  projects: [
    {
      name: "journeys",
      testDir: "e2e/journeys",
      use: { baseURL: `http://localhost:${DEV_PORT}`, viewport: { width: 1280, height: 900 } },
    },
    { name: "accessibility", testDir: "e2e/accessibility" },
    { name: "screenshots", testDir: "e2e/screenshots" },
    { name: "docImages", testDir: "e2e/docImages" },
  ],
  webServer: [
    { command: `npm run dev -- --port ${DEV_PORT}`, port: DEV_PORT, reuseExistingServer },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${BUILD_PORT}`,
      port: BUILD_PORT,
      reuseExistingServer,
    },
  ],
})
