const APACHE = "Apache-2.0"
const BSD = "BSD-3-Clause"
const META_NOTICE = "Copyright (c) Meta Platforms, Inc. and affiliates."
const ORACLE_NOTICE = "Copyright (c) 2018 Oracle and/or its affiliates. All rights reserved."

const DECLARED_PROJECTS = [
  { name: "AndroidX", license: APACHE, prefixes: ["androidx."] },
  {
    name: "Angus Activation",
    license: BSD,
    notice: ORACLE_NOTICE,
    prefixes: ["org.eclipse.angus:angus-activation"],
  },
  {
    name: "Angus Mail and Jakarta Mail",
    license: "EPL-2.0",
    notice:
      "The source code is available under this license at https://github.com/eclipse-ee4j/angus-mail and https://github.com/jakartaee/mail-api.",
    prefixes: ["org.eclipse.angus:jakarta.mail"],
  },
  { name: "Boost", license: "BSL-1.0", prefixes: ["cpp:boost"] },
  {
    name: "double-conversion",
    license: BSD,
    notice: "Copyright 2006-2011, the V8 project authors. All rights reserved.",
    prefixes: ["cpp:double-conversion"],
  },
  {
    name: "fast_float",
    license: "MIT",
    notice: "Copyright (c) 2021 The fast_float authors",
    prefixes: ["cpp:fast_float"],
  },
  { name: "fbjni", license: APACHE, prefixes: ["com.facebook.fbjni:"] },
  {
    name: "fmt",
    license: "MIT",
    notice: "Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors",
    prefixes: ["cpp:fmt"],
  },
  { name: "Folly", license: APACHE, prefixes: ["cpp:folly"] },
  { name: "Fresco", license: "MIT", notice: META_NOTICE, prefixes: ["com.facebook.fresco:"] },
  {
    name: "glog",
    license: BSD,
    notice: "Copyright (c) 2008, Google Inc. All rights reserved.",
    prefixes: ["cpp:glog"],
  },
  {
    name: "Hermes",
    license: "MIT",
    notice: META_NOTICE,
    prefixes: ["com.facebook.react:hermes-android"],
  },
  {
    name: "Infer annotations",
    license: "MIT",
    notice: META_NOTICE,
    prefixes: ["com.facebook.infer.annotation:"],
  },
  {
    name: "Jakarta Activation",
    license: BSD,
    notice: ORACLE_NOTICE,
    prefixes: ["jakarta.activation:"],
  },
  { name: "javax.inject", license: APACHE, prefixes: ["javax.inject:"] },
  { name: "JSR 305 annotations", license: APACHE, prefixes: ["com.google.code.findbugs:jsr305"] },
  { name: "Kotlin and kotlinx", license: APACHE, prefixes: ["org.jetbrains.kotlin"] },
  { name: "Material Components", license: APACHE, prefixes: ["com.google.android.material:"] },
  { name: "OkHttp", license: APACHE, prefixes: ["com.squareup.okhttp3:"] },
  { name: "Okio", license: APACHE, prefixes: ["com.squareup.okio:"] },
  { name: "SoLoader", license: APACHE, prefixes: ["com.facebook.soloader:"] },
  { name: "Yoga", license: "MIT", notice: META_NOTICE, prefixes: ["com.facebook.yoga:"] },
]

/** No Gradle file here names these. Their `prefixes` are those of the dependencies that contain them. */
const TRANSITIVE_PROJECTS = [
  { name: "AutoValue annotations", license: APACHE, prefixes: ["androidx.camera:"] },
  {
    name: "Bolts",
    license: BSD,
    notice: "Copyright (c) 2013-present, Facebook, Inc. All rights reserved.",
    prefixes: ["com.facebook.fresco:"],
  },
  { name: "Dagger", license: APACHE, prefixes: ["androidx.camera:"] },
  { name: "Error Prone annotations", license: APACHE, prefixes: ["com.google.android.material:"] },
  { name: "Guava", license: APACHE, prefixes: ["androidx.camera:", "androidx.work:"] },
  { name: "Jakarta Inject", license: APACHE, prefixes: ["androidx.camera:"] },
  { name: "JetBrains annotations", license: APACHE, prefixes: ["org.jetbrains.kotlin"] },
  { name: "JSpecify", license: APACHE, prefixes: ["androidx."] },
  { name: "libc++", license: `${APACHE} WITH LLVM-exception`, prefixes: ["cpp:"] },
  {
    name: "libjpeg-turbo",
    license: "IJG AND BSD-3-Clause AND Zlib",
    notice:
      "This software is based in part on the work of the Independent JPEG Group.\n\nCopyright (c) D. R. Commander and the libjpeg-turbo contributors. All rights reserved.",
    prefixes: ["com.facebook.fresco:"],
  },
  {
    name: "libyuv",
    license: BSD,
    notice: "Copyright 2011 The LibYuv Project Authors. All rights reserved.",
    prefixes: ["androidx.camera:"],
  },
  // Hermes's copy is from before LLVM changed its license.
  { name: "LLVM", license: "NCSA", prefixes: ["com.facebook.react:hermes-android"] },
  {
    name: "Protocol Buffers",
    license: BSD,
    notice: "Copyright 2008 Google Inc. All rights reserved.",
    prefixes: ["androidx.datastore:"],
  },
  {
    name: "Public Suffix List",
    license: "MPL-2.0",
    notice: "The source is available at https://publicsuffix.org/list/public_suffix_list.dat.",
    prefixes: ["com.squareup.okhttp3:"],
  },
]

/**
 * The license of each Android project, which a Gradle file does not state. A project is listed when
 * a declared dependency starts with one of its `prefixes`. Its `notice` precedes the license text.
 */
export const ANDROID_PROJECTS = [...DECLARED_PROJECTS, ...TRANSITIVE_PROJECTS]
