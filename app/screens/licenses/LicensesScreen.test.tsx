import { screen } from "@testing-library/react-native"

import { pressButtons } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

import packageJson from "../../../package.json"
import { getLicenseParagraphs, LIBRARIES } from "./libraries"

const NAMES = LIBRARIES.map((library) => library.name)

it("shows a library's license from its copyright line to its last paragraph", async () => {
  await renderHome()

  await pressButtons("Help", "Licences", "Inter")

  expect(screen.getByText(/^Copyright 2020 The Inter Project Authors/)).toBeOnTheScreen()
  expect(screen.getByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/)).toBeOnTheScreen()
})

it("lists every dependency in package.json", () => {
  const missingNames = Object.keys(packageJson.dependencies).filter((name) => !NAMES.includes(name))

  expect(missingNames).toEqual([])
})

it("lists each name once", () => {
  expect(NAMES).toEqual([...new Set(NAMES)])
})

it("follows a license with its exception", () => {
  const library = LIBRARIES.find(({ name }) => name === "libc++")

  expect(getLicenseParagraphs(library).join(" ")).toMatch(/^Apache License.*LLVM Exceptions/)
})

it("has a warranty clause, and so more than a license's name, in every text", () => {
  const incompleteLibraries = LIBRARIES.filter(
    (library) => !/warrant/i.test(getLicenseParagraphs(library).join(" "))
  )

  expect(incompleteLibraries).toEqual([])
})
