const TEST_FILE = "\\.test\\.tsx?$"
const DEVICE_SERVICE = "^app/services/\\w+/[dD]evice"

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    { name: "no-cycles", from: {}, to: { circular: true } },
    { name: "no-unresolved-imports", from: {}, to: { couldNotResolve: true } },
    {
      name: "no-dev-code-in-the-product",
      from: { path: "^(index\\.ts|app|core|specs)", pathNot: TEST_FILE },
      to: { path: "^(bench|dev|e2e|test)/" },
    },
    {
      name: "no-react-or-native-code-in-core",
      from: { path: "^core/", pathNot: TEST_FILE },
      to: { pathNot: "^core/|node_modules/(crypto-es|date-fns|punycode\\.js|zod)/" },
    },
    {
      name: "no-stores-or-interface-in-services",
      from: { path: "^app/services/" },
      to: { path: "^app/(components|models|navigators|screens)/" },
    },
    {
      name: "no-interface-in-stores",
      from: { path: "^app/models/" },
      to: { path: "^app/(components|navigators|screens)/|node_modules/react-native" },
    },
    {
      // $1 is the importing domain. RootStore and startup would give it every other one.
      name: "no-imports-between-store-domains",
      from: { path: "^app/models/(\\w+)/", pathNot: TEST_FILE },
      to: { path: "^app/models/", pathNot: "^app/models/($1/|persistence/|environment\\.ts$)" },
    },
    {
      name: "no-screens-in-components",
      from: { path: "^app/components/" },
      to: { path: "^app/(navigators|screens)/" },
    },
    {
      name: "no-device-services-outside-the-entry-point",
      from: {
        pathNot: ["^index\\.ts$", DEVICE_SERVICE, "^app/services/(camera|fileStore|pickers)/"],
      },
      to: { path: [DEVICE_SERVICE, "^specs/"] },
    },
    {
      name: "no-ads-or-navigator-on-the-lock-screen",
      from: { path: "^app/LockApp\\.tsx$" },
      to: { path: "^app/(components/ads|navigators)/", reachable: true },
    },
  ].map((rule) => ({ ...rule, severity: "error" })),
  options: {
    doNotFollow: { path: "node_modules" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
}
