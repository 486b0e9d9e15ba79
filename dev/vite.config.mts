import { readFileSync } from "node:fs"
import { fileURLToPath } from "node:url"
import { transformAsync } from "@babel/core"
import react from "@vitejs/plugin-react"
import { defineConfig, type Plugin } from "vite"

const root = fileURLToPath(new URL(".", import.meta.url))
// Libraries ship their own browser implementations as .web.js files.
const extensions = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"]
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { ".js": "jsx" } as const

/** Reanimated needs its worklets compiled in a browser too. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: "react-native-reanimated",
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

/** Makes require("image.png") give an image source, as Metro and Vite's dev server do. */
const requiredImagesPlugin: Plugin = {
  name: "required-images",
  apply: "build",
  enforce: "pre",
  load: {
    filter: { id: /node_modules.*\.png$/ },
    handler: (path) => ({
      code: `module.exports = "data:image/png;base64,${readFileSync(path, "base64")}"`,
      moduleType: "js",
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
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: "../build/preview",
    emptyOutDir: true,
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: { input: [`${root}index.html`, `${root}phone.html`], moduleTypes },
  },
}))
