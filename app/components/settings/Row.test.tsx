import { render, screen } from "@testing-library/react-native"

import { FontScaleContext } from "@/utils/useIsTextLarge"

import { Badge } from "../base"
import { Row } from "./Row"

function renderRow(fontScale: number) {
  render(
    <FontScaleContext value={fontScale}>
      <Row
        label="Sound"
        description="At the unlock"
        value="Chime"
        accessory={<Badge label="New" />}
      />
    </FontScaleContext>
  )
}

it.each([1, 2])("shows each of its texts once at fontScale %d", (fontScale) => {
  renderRow(fontScale)

  expect(screen.root).toHaveTextContent(["Sound", "At the unlock", "Chime", "New"].join(""))
})

it.each([1, 2])("does not truncate its value at fontScale %d", (fontScale) => {
  renderRow(fontScale)

  expect(screen.getByText("Chime")).not.toHaveProp("numberOfLines")
})
