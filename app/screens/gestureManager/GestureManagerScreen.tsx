import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, EmptyState, Grid, Header, Screen, showToast } from "@/components/base"
import { Flourish } from "@/components/gesture/Flourish"
import { LinkRow, Section } from "@/components/settings"
import { type Gesture, MAX_GESTURE_COUNT } from "@/models/lock/GestureStore"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { GestureActions } from "./GestureActions"
import { GestureCard } from "./GestureCard"
import { LockDisabledSheet } from "./LockDisabledSheet"

export const GestureManagerScreen = observer(function GestureManagerScreen({
  navigation,
}: ScreenProps<"GestureManager">) {
  const { t } = useTranslation()
  const { gestureStore } = useRootStore().lock
  const { gestures } = gestureStore
  const colors = useColors()
  const { isLandscape, hasNarrowPanes } = useContentSize()
  const portraitColumnCount = useIsTextLarge() ? 1 : 2
  const landscapeColumnCount = portraitColumnCount + (hasNarrowPanes ? 1 : 2)
  const [selectedGesture, setSelectedGesture] = useState<Gesture | null>(null)
  const [wasLockDisabled, setWasLockDisabled] = useState(false)

  function handleAdd(): void {
    const canAddGesture = (): boolean => !gestureStore.isFull
    if (canAddGesture()) navigation.navigate("GestureRecorder", {})
    else showToast("error", t("gestures.full", { max: MAX_GESTURE_COUNT }), canAddGesture)
  }

  return (
    <Screen
      header={<Header title={t("gestures.title")} />}
      footer={<Button icon="plus" label={t("gestures.add")} onPress={handleAdd} />}
    >
      {gestures.length === 0 ? (
        <EmptyState
          illustration={{ children: <Flourish size={72} color={colors.primary} lineWidth={4} /> }}
          title={t("gestures.emptyTitle")}
          message={t("gestures.emptyMessage")}
        />
      ) : (
        <>
          <Grid columnCount={isLandscape ? landscapeColumnCount : portraitColumnCount}>
            {gestures.map((gesture) => (
              <GestureCard
                key={gesture.id}
                gesture={gesture}
                onPress={() => setSelectedGesture(gesture)}
              />
            ))}
          </Grid>
          <Section>
            <LinkRow
              icon="handTap"
              label={t("gestureTest.title")}
              description={t("gestureTest.description")}
              onPress={() => navigation.navigate("GestureTest")}
            />
          </Section>
        </>
      )}
      {selectedGesture && (
        <GestureActions
          gesture={selectedGesture}
          onLockDisabled={() => setWasLockDisabled(true)}
          onClose={() => setSelectedGesture(null)}
        />
      )}
      {wasLockDisabled && <LockDisabledSheet onClose={() => setWasLockDisabled(false)} />}
    </Screen>
  )
})
