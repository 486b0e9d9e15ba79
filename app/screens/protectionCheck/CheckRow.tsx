import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { type Check, type CheckId, type CheckResult, isPassing } from "@core/protection/checks"
import { isMakerStep } from "@core/protection/makers"
import { Badge, type BadgeProps, type IconName } from "@/components/base"
import { PERMISSION_ICONS } from "@/components/permissions/permissionIcons"
import { getFix } from "@/components/protection/checkGuides"
import { Row } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useContentSize } from "@/utils/useContentSize"

import { useDayAndTimeFormatter } from "./useDayAndTimeFormatter"

const CHECK_ICONS: Record<CheckId, IconName> = {
  ...PERMISSION_ICONS,
  lockTest: "deviceMobile",
  battery: "batteryHigh",
  screenLock: "lockKey",
  popupWindows: "appWindow",
  autostart: "rocketLaunch",
  neverSleeping: "moonStars",
  backgroundActivity: "rocketLaunch",
  appLaunch: "rocketLaunch",
}

type CheckRowProps = { check: Check; onPress: () => void }

export const CheckRow = observer(function CheckRow({ check, onPress }: CheckRowProps) {
  const { t } = useTranslation()
  const { status, confirmations } = useRootStore().lock.protectionStore
  const formatDayAndTime = useDayAndTimeFormatter()
  const { hasNarrowPanes } = useContentSize()
  const { id, result } = check
  const fix = getFix(check)

  function getDescription(): string | undefined {
    if (id === "screenLock") return t("protection.screenLockHint")
    if (id === "lockTest" && status?.lockTest) return formatDayAndTime(status.lockTest.finishedAtMs)
    if (result === "confirmed") return t("protection.confirmedByOwner")
    if (isMakerStep(id) && confirmations[id]) return t("protection.stoppedSinceConfirmation")
    return undefined
  }

  return (
    <Row
      icon={hasNarrowPanes ? undefined : CHECK_ICONS[id]}
      label={t(
        fix.kind === "guide" ? `protection.guides.${fix.id}.name` : `permissions.${fix.id}.name`
      )}
      description={getDescription()}
      onPress={onPress}
      accessory={<Badge label={t(`protection.result.${result}`)} {...getBadgeStyle(result)} />}
    />
  )
})

/** Only a result that Android reported gets the green tick. */
function getBadgeStyle(result: CheckResult): Pick<BadgeProps, "tone" | "icon"> {
  if (isPassing(result)) return { tone: "primary", icon: "check" }
  if (result === "confirmed") return { icon: "user" }
  return { tone: result === "stopped" || result === "failed" ? "error" : "warning" }
}
