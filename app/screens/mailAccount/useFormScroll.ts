import { type RefObject, useRef } from "react"
import type { ScrollView, View } from "react-native"

import type { TextInputHandle } from "@/components/base/TextInput"
import { spacing } from "@/theme"

/** Leaves the input's label visible above it. */
const INPUT_TOP_MARGIN = spacing.xl

type FormScroll = {
  scrollRef: RefObject<ScrollView | null>
  /** For a view that holds all of the scrolled content. */
  contentRef: RefObject<View | null>
  scrollToTop: () => void
  /** Focuses `input` and scrolls it to the top, where the keyboard cannot cover its error. */
  revealInput: (input: TextInputHandle) => void
}

export function useFormScroll(): FormScroll {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  function scrollTo(y: number): void {
    scrollRef.current?.scrollTo({ y })
  }

  function revealInput(input: TextInputHandle): void {
    input.focus()
    if (!contentRef.current) return
    input.measureLayout(contentRef.current, (_left, top) => scrollTo(top - INPUT_TOP_MARGIN))
  }

  return { scrollRef, contentRef, scrollToTop: () => scrollTo(0), revealInput }
}
