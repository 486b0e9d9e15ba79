import { type ReactNode, useEffect } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, DeleteButton, EmptyState, Header, LoadingState, Screen } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"

import { EventList } from "./EventList"

export const IntruderLogScreen = observer(function IntruderLogScreen({
  navigation,
}: ScreenProps<"IntruderLog">) {
  const { t } = useTranslation()
  const { cleanupStore, intruderLogStore, intruderSettings } = useRootStore().intruder
  const { lockStore } = useRootStore().lock
  const { events, isLoaded } = intruderLogStore
  const hasEvents = isLoaded && events.length > 0

  // The "New" badges stay for as long as the log is open.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (intruderLogStore.isLoaded) void intruderLogStore.markAllOpened()
      }),
    [navigation, intruderLogStore]
  )

  function renderContent(): ReactNode {
    if (hasEvents) {
      return (
        <EventList onOpenEvent={(eventId) => navigation.navigate("IntruderEvent", { eventId })} />
      )
    }
    if (!isLoaded) return <LoadingState />
    const { enabled, threshold } = intruderSettings.value
    return (
      <EmptyState
        illustration={{ icon: "shieldCheck" }}
        title={t("intruderLog.emptyTitle")}
        message={
          enabled
            ? t("intruderLog.emptyMessage", { count: threshold })
            : t("intruderLog.emptyMessageOff")
        }
        action={
          <Button
            variant="outlined"
            label={t("intruderLog.openSettings")}
            onPress={() => navigation.popTo("Home", { screen: "IntruderTab" })}
          />
        }
      />
    )
  }

  const header = (
    <Header title={t("intruderLog.title")}>
      {hasEvents && (
        <DeleteButton
          // Locking closes the confirmation, so that it cannot delete a record made meanwhile.
          key={lockStore.latestLockId}
          label={t("intruderLog.deleteAll")}
          confirmTitle={t("intruderLog.deleteAllTitle")}
          confirmMessage={t("intruderLog.deleteAllMessage")}
          failureMessage={t("intruderLog.deleteAllFailed")}
          onDelete={cleanupStore.deleteAllEvents}
        />
      )}
    </Header>
  )

  return (
    <Screen header={header} isScrollable={!hasEvents}>
      {renderContent()}
    </Screen>
  )
})
