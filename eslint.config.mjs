import js from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import jest from "eslint-plugin-jest"
import reactHooks from "eslint-plugin-react-hooks"
import importSort from "eslint-plugin-simple-import-sort"
import typescript from "typescript-eslint"

export default defineConfig(
  globalIgnores(["android", "build", "coverage"]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { "import-sort": importSort },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import-sort/imports": [
        "error",
        {
          groups: [
            ["^\\u0000"],
            ["^node:", "^react$", "^react-native$", "^@?\\w"],
            ["^@core/", "^@/", "^@(specs|dev|test)/"],
            ["^\\."],
          ],
        },
      ],
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
    },
  },
  {
    files: ["{app,dev}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["index.ts", "{app,bench,core,dev}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["app/**/*.tsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal",
          message:
            "Take text from i18n. React Native rejects a string, even a space, outside Text.",
        },
      ],
    },
  },
  {
    files: ["app/**/*.tsx"],
    ignores: ["app/components/base/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Alert", "Button", "Modal", "Switch", "Text", "TextInput"],
          message: "Use the component in @/components/base.",
        },
      ],
    },
  },
  {
    // dependency-cruiser keeps the navigators out of LockApp, and with them the only ad slot.
    files: ["app/**/*.{ts,tsx}"],
    ignores: ["app/navigators/TabBar.tsx"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "AdBanner", message: "Ads belong in the Home tab bar only." },
      ],
    },
  },
  {
    files: ["{app,core,test}/**/*.test.{ts,tsx}"],
    extends: [jest.configs["flat/recommended"]],
  },
  {
    files: ["*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["*.js", "scripts/*.mjs"],
    languageOptions: { globals: { Buffer: "readonly", console: "readonly", process: "readonly" } },
  }
)
