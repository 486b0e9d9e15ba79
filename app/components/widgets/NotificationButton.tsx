import { type ReactNode, useRef } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useRootStore } from "@/models/useRootStore"
import type { LockNotification } from "@/models/widgets/NotificationStore"
import { formatList } from "@/utils/formatList"

import { Touchable } from "../base"
import { DOUBLE_TAP_TIMEOUT_MS } from "../base/doubleTap"
import { useLockHint } from "../lock/LockHint"
import { SenderIcon } from "./SenderIcon"

type NotificationButtonProps = {
  notification: LockNotification
  accessibilityHint?: string
  style: StyleProp<ViewStyle>
  /** Follows the app's icon. */
  children?: ReactNode
}

/** A tap or a double tap selects the notification to open after the unlock. A later tap undoes it. */
export const NotificationButton = observer(function NotificationButton({
  notification: { key, sender, title, text },
  accessibilityHint,
  style,
  children,
}: NotificationButtonProps) {
  const { t } = useTranslation()
  const { notificationStore } = useRootStore().widgets
  const { setHintText } = useLockHint()
  const lastPressTimeMs = useRef(-Infinity)
  const isSelected = notificationStore.selectedKey === key
  const appName = sender?.appName || t("widgets.notifications.unknownApp")

  function toggleSelection(): void {
    const isDoubleTap = performance.now() - lastPressTimeMs.current < DOUBLE_TAP_TIMEOUT_MS
    lastPressTimeMs.current = performance.now()
    const shouldSelect = !isSelected || isDoubleTap
    notificationStore.selectNotification(shouldSelect ? key : null)
    setHintText(shouldSelect ? t("widgets.notifications.unlockToOpen") : null)
  }

  return (
    <Touchable
      aria-label={formatList([appName, title, text].filter(Boolean))}
      accessibilityHint={accessibilityHint}
      onPress={toggleSelection}
      style={style}
    >
      <SenderIcon sender={sender} isSelected={isSelected} />
      {children}
    </Touchable>
  )
})
