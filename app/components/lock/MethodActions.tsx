import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { LockScreenMethod } from "@core/unlock/attempt"
import { useRootStore } from "@/models/useRootStore"
import { maxFontScales, sizes } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Text, Touchable } from "../base"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { MethodButton } from "./MethodButton"

/** The ways from `method` to the other unlock methods. */
export const MethodActions = observer(function MethodActions({
  method,
}: {
  method: LockScreenMethod
}) {
  const { t } = useTranslation()
  const { lockStore, unlockStore } = useRootStore().lock
  const { activeMethods } = lockStore
  // As high as the shortcuts on either side of it.
  const linkHeight = useContentSize().isTall ? sizes.row : sizes.touchTarget
  const linkedMethod = method === "recovery" ? activeMethods.at(0) : "recovery"
  const linkLabel = t(method === "recovery" ? "common.back" : "lock.useRecoveryPin")
  if (!linkedMethod) return null

  function selectMethod(selectedMethod: LockScreenMethod): void {
    unlockStore.sendEvent({ type: "methodSelected", method: selectedMethod })
  }

  return (
    <WallpaperRegion name="methods" style={styles.actions}>
      {method === "gesture" && activeMethods.includes("timePin") && (
        <MethodButton
          icon="dotsNine"
          label={t("lock.usePin")}
          onPress={() => selectMethod("timePin")}
        />
      )}
      {method === "timePin" && activeMethods.includes("gesture") && (
        <MethodButton
          icon="scribbleLoop"
          label={t("lock.drawInstead")}
          onPress={() => selectMethod("gesture")}
        />
      )}
      <Touchable
        aria-label={linkLabel}
        onPress={() => selectMethod(linkedMethod)}
        style={[styles.link, { minHeight: linkHeight }]}
      >
        <Text
          variant="secondary"
          weight="medium"
          isCentered
          maxFontSizeMultiplier={maxFontScales.medium}
        >
          {linkLabel}
        </Text>
      </Touchable>
    </WallpaperRegion>
  )
})

const styles = StyleSheet.create({
  actions: { alignSelf: "center" },
  link: { justifyContent: "center", minWidth: 2 * sizes.touchTarget },
})
