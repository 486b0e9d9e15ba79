import fs from "node:fs"

import { ANDROID_PROJECTS } from "./androidProjects.mjs"
import { createStandardText } from "./licenseText.mjs"

const REACT_ANDROID_DIRECTORY = "node_modules/react-native/ReactAndroid"
const VERSION_CATALOG_PATH = "node_modules/react-native/gradle/libs.versions.toml"

/** A dependency that ships, as `group:artifact` or as an alias in React Native's version catalog. */
const GRADLE_DEPENDENCY =
  /^\s*"?(?:api|implementation|runtimeOnly)"?[ (]+(?:["'](?<module>[\w.-]+:[\w.-]+)|libs\.(?<alias>[\w.]+))/gm

/** Paraph's own code, and the Android parts of libraries that are listed as JavaScript packages. */
const IGNORED_DEPENDENCIES = [
  "app.paraph.lock:core",
  "com.facebook.react:react-android",
  "com.facebook.react:react-native",
  "io.github.react-native-async-storage:shared-storage-android",
]

function listGradleFiles(bundledPackages) {
  return [
    "android/app",
    "android/core",
    REACT_ANDROID_DIRECTORY,
    `${REACT_ANDROID_DIRECTORY}/hermes-engine`,
    ...bundledPackages.map(({ directory }) => `${directory}/android`),
  ]
    .flatMap((directory) => [`${directory}/build.gradle`, `${directory}/build.gradle.kts`])
    .filter((filePath) => fs.existsSync(filePath))
}

function resolveCatalogAlias(alias) {
  const entry = new RegExp(`^${alias.replaceAll(".", "-")} = \\{ ?module = "(.+?)"`, "m")
  const match = fs.readFileSync(VERSION_CATALOG_PATH, "utf8").match(entry)
  if (!match) throw new Error(`${VERSION_CATALOG_PATH} has no module for alias "${alias}"`)
  return match[1]
}

function readGradleDependencies(filePath) {
  const matches = fs.readFileSync(filePath, "utf8").matchAll(GRADLE_DEPENDENCY)
  return [...matches].map(({ groups }) => groups.module ?? resolveCatalogAlias(groups.alias))
}

/** The C++ libraries that React Native compiles in, as `cpp:<name>`. */
function listCppDependencies() {
  return fs
    .readdirSync(`${REACT_ANDROID_DIRECTORY}/src/main/jni/third-party`)
    .map((name) => `cpp:${name}`)
}

function isIncludedBy(project, dependency) {
  return project.prefixes.some((prefix) => dependency.startsWith(prefix))
}

/** Reads the declared dependencies as text, because Gradle cannot resolve them without the Android SDK. */
export function listAndroidLibraries(bundledPackages) {
  const dependencies = [
    ...listGradleFiles(bundledPackages).flatMap(readGradleDependencies),
    ...listCppDependencies(),
  ]

  const unknownDependencies = dependencies
    .filter((dependency) => !IGNORED_DEPENDENCIES.includes(dependency))
    .filter((dependency) => !ANDROID_PROJECTS.some((project) => isIncludedBy(project, dependency)))
  if (unknownDependencies.length > 0) {
    throw new Error(`ANDROID_PROJECTS must have an entry for ${unknownDependencies.join(", ")}`)
  }

  return ANDROID_PROJECTS.filter((project) =>
    dependencies.some((dependency) => isIncludedBy(project, dependency))
  ).map((project) => ({ ...project, text: createStandardText(project) }))
}
