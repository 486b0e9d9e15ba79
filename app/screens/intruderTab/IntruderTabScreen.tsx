import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/base"
import { EventRow } from "@/components/intruder/EventRow"
import { PermissionBanner } from "@/components/permissions/PermissionBanner"
import { LinkRow, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { formatDayAndTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { CaptureSection } from "./CaptureSection"
import { MailSection } from "./MailSection"

export const IntruderTabScreen = observer(function IntruderTabScreen() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { intruderLogStore, intruderSettings } = useRootStore().intruder
  const { permissionStore } = useRootStore().lock
  const navigation = useStackNavigation()
  const now = useCurrentTime("minute")
  const { events, isLoaded } = intruderLogStore
  const latestEvent = events.at(0)

  return (
    <Screen tabTitle={t("home.tabs.IntruderTab")}>
      {intruderSettings.value.enabled && !permissionStore.isGranted("camera") && (
        <PermissionBanner
          permission="camera"
          onTurnOn={() => navigation.navigate("Permission", { permission: "camera" })}
        />
      )}
      <Section>
        {latestEvent && (
          <EventRow
            event={latestEvent}
            title={formatDayAndTime(
              latestEvent.occurredAt,
              now,
              appearanceSettings.value.clock.h24
            )}
            onPress={() => navigation.navigate("IntruderEvent", { eventId: latestEvent.id })}
          />
        )}
        <LinkRow
          icon="listBullets"
          label={t("intruderLog.title")}
          value={isLoaded ? t("intruder.recordCount", { count: events.length }) : undefined}
          isBusy={!isLoaded}
          onPress={() => navigation.navigate("IntruderLog")}
        />
      </Section>
      <CaptureSection />
      <MailSection />
    </Screen>
  )
})
