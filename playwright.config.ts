import { defineConfig } from "@playwright/test"
import which from "which"

const PORT = Number(process.env.PREVIEW_PORT ?? 4173)
const VITE_OPTIONS = `--config dev/vite.config.mts --logLevel warn --outDir ../build/preview-${PORT}`

export default defineConfig({
  fullyParallel: true,
  outputDir: `build/test-results-${PORT}`,
  reporter: "dot",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: `http://localhost:${PORT}`,
    hasTouch: true,
    timezoneId: "Europe/London",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  projects: [
    { name: "journeys", testDir: "e2e/journeys", use: { viewport: { width: 1280, height: 900 } } },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 180_000,
  },
})
