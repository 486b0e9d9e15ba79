import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { GESTURE_KINDS, type GestureKind } from "@core/gesture/enrollment"
import { changeKind } from "@core/gesture/recorder"
import { ConfirmSheet, SegmentedControl } from "@/components/base"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import type { Recorder } from "./useRecorder"

/** In a narrower column the three labels do not fit on one line. */
const MIN_SINGLE_LINE_WIDTH = 360

/** Asks before a change of kind discards a sample. */
export function KindSelector({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation()
  const { state, updateState } = recorder
  const { width, isLandscape } = useContentSize()
  const columnWidth = isLandscape ? width / 2 : width
  const hasTwoLineLabels = useIsTextLarge() || columnWidth < MIN_SINGLE_LINE_WIDTH
  const [pendingKind, setPendingKind] = useState<GestureKind | null>(null)

  /** A segment is as wide as its longest line, so a line break makes room for the others. */
  function formatLabel(kind: GestureKind): string {
    const label = t(`gestures.kind.${kind}`)
    return hasTwoLineLabels ? label.replace(" ", "\n") : label
  }

  function applyKind(kind: GestureKind): void {
    updateState((current) => changeKind(current, kind))
  }

  function handleSelect(kind: GestureKind): void {
    if (changeKind(state, kind).samples.length < state.samples.length) setPendingKind(kind)
    else applyKind(kind)
  }

  return (
    <>
      <SegmentedControl
        label={t("recorder.kind")}
        options={GESTURE_KINDS}
        value={state.kind}
        getOptionLabel={formatLabel}
        onSelect={handleSelect}
        hasEqualWidths={false}
      />
      {pendingKind && (
        <ConfirmSheet
          title={t("recorder.changeKindTitle", { kind: t(`gestures.kind.${pendingKind}`) })}
          message={t("recorder.changeKindMessage")}
          confirmLabel={t("recorder.changeKind")}
          onConfirm={() => applyKind(pendingKind)}
          onClose={() => setPendingKind(null)}
        />
      )}
    </>
  )
}
