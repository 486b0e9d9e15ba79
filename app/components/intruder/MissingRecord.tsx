import { type ReactNode } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { Button, EmptyState, Header, LoadingState, Screen } from "../base"

/** The screen of a record that is still loading, or that the log does not have. */
export const MissingRecord = observer(function MissingRecord({
  isClosing,
  onOpenLog,
}: {
  /** True while the screen of a record that the owner has just deleted animates out. */
  isClosing?: boolean
  onOpenLog: () => void
}) {
  const { t } = useTranslation()
  const { intruderLogStore } = useRootStore().intruder

  function renderContent(): ReactNode {
    if (isClosing) return null
    if (!intruderLogStore.isLoaded) return <LoadingState />
    return (
      <EmptyState
        illustration={{ icon: "tray" }}
        title={t("intruderRecord.missingTitle")}
        message={t("intruderRecord.missingMessage")}
        action={
          <Button variant="outlined" label={t("intruderRecord.openLog")} onPress={onOpenLog} />
        }
      />
    )
  }

  return <Screen header={<Header />}>{renderContent()}</Screen>
})
