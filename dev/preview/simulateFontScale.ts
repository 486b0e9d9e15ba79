import { StyleSheet, type TextProps } from "react-native"
import { reaction, when } from "mobx"

import type { Device } from "../device"

/** react-native-web gives every Text and TextInput this attribute. */
const TEXT_SELECTOR = "[dir=auto]"

type Fiber = { return: Fiber; memoizedProps: TextProps }

/** Scales text as Android does with its font size setting, which react-native-web lacks. */
export function simulateFontScale(device: Device): void {
  const observer = new MutationObserver(scaleTexts)

  function scaleTexts(): void {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      scaleText(element, device.fontScale)
    }
    // The changes above would otherwise call this function again.
    observer.takeRecords()
  }

  // A scaled size is inline. It has to follow the text's own style from then on, at scale 1 too.
  function startScaling(): void {
    const attributeFilter = ["class", "style"]
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter })
    reaction(() => device.fontScale, scaleTexts, { fireImmediately: true })
  }

  when(() => device.fontScale !== 1, startScaling)
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = readProps(element)
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  if (!allowFontScaling) return
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
  if (fontSize) element.style.fontSize = `${fontSize * scale}px`
  if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`
}

/** The scaling props do not reach the DOM, so they are read from the component's React fiber. */
function readProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"))
  if (!entry) throw new Error(`${element.outerHTML} was not rendered by React`)
  let fiber = (entry[1] as Fiber).return
  while (!fiber.memoizedProps.style) fiber = fiber.return
  return fiber.memoizedProps
}
