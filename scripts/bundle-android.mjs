// Builds the JavaScript side of the Android release into build/android, without the Android SDK:
// the codegen output, the Metro bundle and its Hermes bytecode.
import { execFileSync } from "node:child_process"
import fs from "node:fs"
import path from "node:path"
import process from "node:process"

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..")
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "build", "android")
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, "index.android.bundle")
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`
const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, "index.android.hbc")

const FORBIDDEN_DIRECTORIES = ["dev", "test"]
const HERMESC_BY_PLATFORM = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
}

function runCommand(executable, args) {
  execFileSync(executable, args, { cwd: ROOT_DIRECTORY, stdio: "inherit" })
}

function runReactNative(command, options) {
  const cliPath = path.join(ROOT_DIRECTORY, "node_modules/react-native/cli.js")
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])
  runCommand(process.execPath, [cliPath, command, "--platform", "android", ...args])
}

function checkBundleSources() {
  const { sources } = JSON.parse(fs.readFileSync(SOURCE_MAP_PATH, "utf8"))
  const forbiddenSources = sources
    .map((source) => path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)))
    .filter((source) => FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]))
  if (forbiddenSources.length > 0) {
    throw new Error(`The release bundle must not contain ${forbiddenSources.join(", ")}`)
  }
}

function compileBytecode() {
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    "node_modules/hermes-compiler/hermesc",
    HERMESC_BY_PLATFORM[process.platform]
  )
  runCommand(hermescPath, ["-O", "-w", "-emit-binary", "-out", BYTECODE_PATH, BUNDLE_PATH])
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

runReactNative("codegen", { outputPath: path.join(OUTPUT_DIRECTORY, "codegen") })
runReactNative("bundle", {
  dev: "false",
  // Like the Gradle build, which leaves minification to Hermes.
  minify: "false",
  "entry-file": "index.ts",
  "bundle-output": BUNDLE_PATH,
  "sourcemap-output": SOURCE_MAP_PATH,
  "assets-dest": path.join(OUTPUT_DIRECTORY, "res"),
})
checkBundleSources()
compileBytecode()

const sizeKb = Math.round(fs.statSync(BYTECODE_PATH).size / 1000)
process.stdout.write(`Wrote ${path.relative(ROOT_DIRECTORY, BYTECODE_PATH)} (${sizeKb} kB)\n`)
