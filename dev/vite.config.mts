import { readFileSync } from "node:fs"
import { dirname, join } from "node:path"
import { fileURLToPath } from "node:url"
import { transformAsync } from "@babel/core"
import react from "@vitejs/plugin-react"
import { defineConfig, type Plugin } from "vite"

const root = fileURLToPath(new URL(".", import.meta.url))
// Libraries ship their own browser implementations as .web.js files.
const extensions = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"]
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { ".js": "jsx" } as const

/** Reanimated needs our worklets, and the zoom toolkit's, compiled in a browser too. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: {
      id: [/\.tsx?$/, /node_modules\/react-native-zoom-toolkit\//],
      code: /react-native-reanimated|worklet/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx", "typescript"] },
        plugins: ["react-native-worklets/plugin"],
      })
      return { code: result?.code ?? code, map: result?.map }
    },
  },
}

const REQUIRED_IMAGE_PATTERN = /require\(["'](\.[^"']+\.png)["']\)/g

/** Libraries expect require("image.png") to give an image source, as it does in Metro. */
const requiredImagesPlugin: Plugin = {
  name: "required-images",
  transform: {
    filter: { id: /node_modules.*\.js$/, code: ".png" },
    handler: (code, modulePath) =>
      code.replace(REQUIRED_IMAGE_PATTERN, (_call, imagePath: string) => {
        const content = readFileSync(join(dirname(modulePath), imagePath), "base64")
        return `"data:image/png;base64,${content}"`
      }),
  },
}

export default defineConfig(({ mode }) => ({
  root,
  plugins: [requiredImagesPlugin, workletsPlugin, react()],
  define: { __DEV__: mode === "development", global: "globalThis" },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [requiredImagesPlugin, workletsPlugin],
      resolve: { extensions },
    },
  },
  build: {
    outDir: "../build/preview",
    emptyOutDir: true,
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: { input: [`${root}index.html`, `${root}phone.html`], moduleTypes },
  },
}))
