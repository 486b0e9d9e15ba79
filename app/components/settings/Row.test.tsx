import { render, screen } from "@testing-library/react-native"

import { FontScaleContext } from "@/utils/useIsTextLarge"

import { Badge } from "../base"
import { Row } from "./Row"

function renderRow(fontScale: number) {
  render(
    <FontScaleContext value={fontScale}>
      <Row label="Sound" description="At the unlock" value="Chime" badge={<Badge label="New" />} />
    </FontScaleContext>
  )
}

it.each([1, 2])("shows each of its texts once at fontScale %d", (fontScale) => {
  renderRow(fontScale)

  expect(screen.root).toHaveTextContent(["Sound", "At the unlock", "Chime", "New"].join(""))
})

it("limits its value to one line beside the label", () => {
  renderRow(1.3)

  expect(screen.getByText("Chime")).toHaveProp("numberOfLines", 1)
})

it("wraps its value when the text is large", () => {
  renderRow(1.5)

  expect(screen.getByText("Chime")).not.toHaveProp("numberOfLines")
})
