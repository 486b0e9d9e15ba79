import type { Locator, Page } from "@playwright/test"

import { computeLuminance, computeLuminanceRatio } from "@core/color/color"

import { waitUntilRendered } from "./pageClock"

const HIDDEN_TEXT_STYLE = "* { -webkit-text-fill-color: transparent !important }"

/**
 * Returns, for each line of text in `root`, its lowest contrast with a rendered pixel behind it.
 * The pixels come from a screenshot without the glyphs.
 */
export async function measureTextContrasts(page: Page, root: Locator) {
  await root.evaluate(waitUntilRendered)
  await root.evaluate(decodeImages)
  const lines = await root.evaluate(listTextLines)
  const screenshot = await page.screenshot({ style: HIDDEN_TEXT_STYLE, scale: "css" })
  const backgrounds = await page.evaluate(readPixels, {
    png: screenshot.toString("base64"),
    boxes: lines.map((line) => line.box),
  })

  return lines.map(({ text, isClock, color, opacity }, index) => {
    const pixels = Buffer.from(backgrounds[index], "base64")
    const contrasts = Float64Array.from({ length: pixels.length / 4 }, (_, pixelIndex) => {
      const background = [...pixels.subarray(pixelIndex * 4, pixelIndex * 4 + 3)]
      const foreground = background.map(
        (level, channel) => level + (color[channel] - level) * opacity
      )
      return computeLuminanceRatio(computeLuminance(foreground), computeLuminance(background))
    })
    return { text, isClock, minContrast: contrasts.sort()[0] }
  })
}

async function decodeImages(root: Element) {
  await Promise.all(Array.from(root.querySelectorAll("img"), (image) => image.decode()))
}

function listTextLines(root: Element) {
  const lines = []
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const { parentElement, textContent: text } = walker.currentNode
    const color = getComputedStyle(parentElement)
      .color.match(/[\d.]+/g)
      .map(Number)
    let opacity = color[3] ?? 1
    for (let element = parentElement; element; element = element.parentElement) {
      opacity *= Number(getComputedStyle(element).opacity)
    }
    const isClock = parentElement.closest("[data-testid=clock-face]") !== null
    // The element's own box cuts off the part of a text that an ellipsis replaces.
    const clip = parentElement.getBoundingClientRect()
    const range = new Range()
    range.selectNode(walker.currentNode)
    for (const rect of range.getClientRects()) {
      const left = Math.round(Math.max(rect.left, clip.left))
      const top = Math.round(Math.max(rect.top, clip.top))
      const width = Math.round(Math.min(rect.right, clip.right)) - left
      const height = Math.round(Math.min(rect.bottom, clip.bottom)) - top
      if (width > 0 && height > 0) {
        lines.push({ text, isClock, color, opacity, box: [left, top, width, height] })
      }
    }
  }
  return lines
}

/** Returns the RGBA bytes of each of `boxes` as Base64. */
async function readPixels({ png, boxes }) {
  const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` })
  await image.decode()
  const canvas = new OffscreenCanvas(image.width, image.height)
  const context = canvas.getContext("2d", { willReadFrequently: true })
  context.drawImage(image, 0, 0)
  return boxes.map((box) =>
    btoa(
      Array.from(context.getImageData(...box).data, (byte) => String.fromCharCode(byte)).join("")
    )
  )
}
