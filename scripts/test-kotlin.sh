#!/bin/sh
# Compiles and tests android/core, and runs ktlint on all Kotlin. Needs JDK 17 and Gradle 9 on PATH.
set -eu

exec gradle --project-dir "$(dirname "$0")/../android/core" --no-daemon check "$@"
