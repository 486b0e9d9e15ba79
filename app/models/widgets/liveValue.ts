import {
  action,
  compareStructural,
  observable,
  onBecomeObserved,
  onBecomeUnobserved,
  reaction,
} from "mobx"

import type { Clock } from "@/services/clock/Clock"
import type { WidgetSource } from "@/services/widgetSource/WidgetSource"

import { settleServiceCall } from "./serviceCall"
import type { WidgetDependencies } from "./widgetDependencies"

type LiveValueOptions<T> = {
  /** Names the value in the log. */
  name: string
  source: WidgetSource
  isEnabled: () => boolean
  readValue: () => Promise<T>
}

export type LiveValue<T> = { get(): T | null }

/**
 * Returns an observable that follows `source` only while a component displays it, it is enabled and
 * the screen is on. At other times, and after a read that failed, it is null.
 */
export function createLiveValue<T>(
  { clock, queries }: WidgetDependencies,
  options: LiveValueOptions<T>
): LiveValue<T> {
  const box = observable.box<T | null>(null, { deep: false, equals: compareStructural })
  const setValue = action((value: T | null) => box.set(value))
  let unsubscribe: (() => void) | undefined
  let disposeReaction: (() => void) | undefined

  function setActive(isActive: boolean): void {
    unsubscribe?.()
    setValue(null)
    unsubscribe = isActive ? subscribeToSource(options, clock, setValue) : undefined
  }

  onBecomeObserved(box, () => {
    const isActive = (): boolean => queries.getLockStatus().isScreenOn && options.isEnabled()
    disposeReaction = reaction(isActive, setActive, { fireImmediately: true })
  })
  onBecomeUnobserved(box, () => {
    disposeReaction?.()
    setActive(false)
  })

  return box
}

/** Reads now and after each change. Any number of changes during a read causes one further read. */
function subscribeToSource<T>(
  { name, source, readValue }: LiveValueOptions<T>,
  clock: Clock,
  setValue: (value: T | null) => void
): () => void {
  let isSubscribed = true
  let isReading = false
  let isStale = false

  async function refreshValue(): Promise<void> {
    isStale = true
    if (isReading) return
    isReading = true
    while (isStale && isSubscribed) {
      isStale = false
      const result = await settleServiceCall(`Reading the ${name}`, readValue(), clock)
      if (isSubscribed) setValue(result.isSuccess ? result.value : null)
    }
    isReading = false
  }

  const removeListener = source.addChangeListener(refreshValue)
  void refreshValue()
  return () => {
    isSubscribed = false
    removeListener()
  }
}
