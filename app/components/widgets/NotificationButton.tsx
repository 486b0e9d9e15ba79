import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useRootStore } from "@/models/useRootStore"
import type { LockNotification } from "@/models/widgets/NotificationStore"

import { Touchable } from "../base"
import { useLockHint } from "../lock/LockHint"
import { SenderIcon } from "./SenderIcon"

type NotificationButtonProps = {
  notification: LockNotification
  style: StyleProp<ViewStyle>
  /** Follows the app's icon. */
  children?: ReactNode
}

/** A tap selects the notification to open after the unlock. */
export const NotificationButton = observer(function NotificationButton({
  notification: { key, sender, title, text },
  style,
  children,
}: NotificationButtonProps) {
  const { t } = useTranslation()
  const { notificationStore } = useRootStore().widgets
  const { showHint } = useLockHint()
  const isSelected = notificationStore.selectedKey === key
  const appName = sender?.appName || t("widgets.notifications.unknownApp")

  function selectNotification(): void {
    notificationStore.selectNotification(key)
    showHint(t("widgets.notifications.unlockToOpen"), { isPersistent: true })
  }

  return (
    <Touchable
      aria-label={[appName, title, text].filter(Boolean).join(", ")}
      onPress={selectNotification}
      style={style}
    >
      <SenderIcon sender={sender} isSelected={isSelected} />
      {children}
    </Touchable>
  )
})
