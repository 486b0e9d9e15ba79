import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useRootStore } from "@/models/useRootStore"
import type { LockNotification } from "@/models/widgets/NotificationStore"
import { formatList } from "@/utils/formatList"

import { Touchable } from "../base"
import { useLockHint } from "../lock/LockHint"
import { SenderIcon } from "./SenderIcon"

type NotificationButtonProps = {
  notification: LockNotification
  accessibilityHint?: string
  style: StyleProp<ViewStyle>
  /** Follows the app's icon. */
  children?: ReactNode
}

/** A tap selects the notification to open after the unlock. A later tap undoes it. */
export const NotificationButton = observer(function NotificationButton({
  notification: { key, sender, title, text },
  accessibilityHint,
  style,
  children,
}: NotificationButtonProps) {
  const { t } = useTranslation()
  const { notificationStore } = useRootStore().widgets
  const { setHintKey } = useLockHint()
  const isSelected = notificationStore.selectedKey === key
  const appName = sender?.appName || t("widgets.notifications.unknownApp")
  const selectedHint = t("widgets.notifications.unlockToOpen")

  function toggleSelection(): void {
    notificationStore.selectNotification(isSelected ? null : key)
    setHintKey(isSelected ? null : "widgets.notifications.unlockToOpen")
  }

  return (
    <Touchable
      aria-label={formatList(
        [appName, title, text, isSelected ? selectedHint : ""].filter(Boolean)
      )}
      accessibilityHint={accessibilityHint}
      onPress={toggleSelection}
      style={style}
    >
      <SenderIcon sender={sender} isSelected={isSelected} />
      {children}
    </Touchable>
  )
})
