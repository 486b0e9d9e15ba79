import type { Page } from "@playwright/test"

import { LANGUAGE_LOADERS } from "@/i18n/languages"

function listStrings(strings: object): string[] {
  return Object.values(strings).flatMap((value) =>
    typeof value === "string" ? value : listStrings(value)
  )
}

function maskNumbers(text: string) {
  return text.replace(/\{\{.*?\}\}|\d+/g, "#")
}

const APP_STRINGS = new Set(
  Object.values(LANGUAGE_LOADERS)
    .flatMap((loadLanguage) => listStrings(loadLanguage().catalog))
    .map(maskNumbers)
)

/** Describes each text of the front window or sheet that cannot be read in full. */
export async function findTextFaults(page: Page) {
  const { truncated, split, overflowing, overlapping } = await page.evaluate(inspectTexts)
  // A name, an address or a notification can have any length, so it may be truncated or split.
  const isAppString = (text: string) => APP_STRINGS.has(maskNumbers(text))
  return [
    ...truncated.filter(isAppString).map((text) => `"${text}" is truncated`),
    ...split.filter(isAppString).map((text) => `"${text}" wraps inside a word`),
    ...overflowing.map((text) => `"${text}" overflows its container`),
    ...overlapping.map((text) => `"${text}" overlaps another text`),
  ]
}

/** Runs in the page, so it can use nothing outside its own body. */
function inspectTexts() {
  const TOLERANCE = 2
  const SCROLLING_OVERFLOW = /auto|scroll/
  const TRANSPARENT = "rgba(0, 0, 0, 0)"
  const AXES = [
    { overflow: "overflowX", start: "left", end: "right" },
    { overflow: "overflowY", start: "top", end: "bottom" },
  ] as const

  /** Returns, for each word, one rectangle for each line that the word is on. */
  function measureWords(element: Element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text)
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].map(({ 0: word, index }) => {
        const range = new Range()
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        return [...range.getClientRects()]
      })
    )
  }

  function listAncestors({ parentElement }: Element): Element[] {
    return parentElement ? [parentElement, ...listAncestors(parentElement)] : []
  }

  function isTruncated(element: Element) {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element
    const hasHiddenPart = scrollWidth > clientWidth || scrollHeight > clientHeight + 2 * TOLERANCE
    return hasHiddenPart && getComputedStyle(element).overflow !== "visible"
  }

  function isSplit(element: Element) {
    return measureWords(element).some((lineRects) => lineRects.length > 1)
  }

  /** A container clips or has a background. One that scrolls has to fit its own containers. */
  function isOverflowing(element: Element) {
    return AXES.some(({ overflow, start, end }) => {
      let rect = element.getBoundingClientRect()
      return listAncestors(element).some((ancestor) => {
        const style = getComputedStyle(ancestor)
        const bounds = ancestor.getBoundingClientRect()
        if (SCROLLING_OVERFLOW.test(style[overflow])) rect = bounds
        const isContainer = style[overflow] === "hidden" || style.backgroundColor !== TRANSPARENT
        const excess = Math.max(bounds[start] - rect[start], rect[end] - bounds[end])
        return isContainer && excess > TOLERANCE
      })
    })
  }

  /** The navigator keeps the screen under a modal one mounted, and sets aria-hidden on it. */
  function isHiddenScreen({ ariaHidden, clientHeight }: Element) {
    return ariaHidden === "true" && clientHeight === window.innerHeight
  }

  /** Texts of different layers may overlap: a footer, a toast or a modal screen covers content. */
  function findLayer(element: Element) {
    return listAncestors(element).find((ancestor) => {
      const { overflow, boxShadow } = getComputedStyle(ancestor)
      return SCROLLING_OVERFLOW.test(overflow) || boxShadow !== "none" || isHiddenScreen(ancestor)
    })
  }

  /** A word's rectangle is taller than its glyphs, so a third of its height may be shared. */
  function areIntersecting(first: DOMRect, second: DOMRect) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left)
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
    return width > TOLERANCE && height > Math.max(first.height, second.height) / 3
  }

  /** The words after an ellipsis are not drawn, but still have rectangles outside `element`. */
  function measureVisibleWords(element: Element) {
    const rects = measureWords(element).flat()
    if (!isTruncated(element)) return rects
    const { right, bottom } = element.getBoundingClientRect()
    return rects
      .filter(({ x, y }) => x < right && y < bottom)
      .map(
        ({ x, y, width, height }) =>
          new DOMRect(x, y, Math.min(width, right - x), Math.min(height, bottom - y))
      )
  }

  function findOverlapping(elements: Element[]) {
    const texts = elements.map((element) => ({
      element,
      layer: findLayer(element),
      rects: measureVisibleWords(element),
    }))
    return texts
      .filter((text) =>
        texts
          .filter((other) => other !== text && other.layer === text.layer)
          .flatMap((other) => other.rects)
          .some((otherRect) => text.rects.some((rect) => areIntersecting(rect, otherRect)))
      )
      .map(({ element }) => element)
  }

  const frontLayer = [...document.querySelectorAll(".window:not([inert]), [aria-modal]")].at(-1)
  const elements = [...frontLayer.querySelectorAll("[dir=auto]")].filter(
    (element) =>
      element.textContent.trim() !== "" &&
      element.checkVisibility({ opacityProperty: true }) &&
      // A picture of the lock screen is cropped on purpose.
      !element.closest("[role=img] [aria-hidden=true]")
  )
  const getText = (element: Element) => element.textContent
  return {
    truncated: elements.filter(isTruncated).map(getText),
    split: elements.filter(isSplit).map(getText),
    overflowing: elements.filter(isOverflowing).map(getText),
    overlapping: findOverlapping(elements).map(getText),
  }
}
