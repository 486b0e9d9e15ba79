module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    [
      "module-resolver",
      {
        alias: {
          "@": "./app",
          "@core": "./core",
          "@dev": "./dev",
          "@specs": "./specs",
          "@test": "./test",
        },
      },
    ],
    "react-native-worklets/plugin",
  ],
}
