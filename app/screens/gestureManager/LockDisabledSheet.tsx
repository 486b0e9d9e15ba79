import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { UnlockMode } from "@core/unlock/unlockMode"
import { Button, Sheet, Text } from "@/components/base"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

/** Opens only once the lock is off, so it cannot appear above the lock. */
export function LockDisabledSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const setUpUnlockMode = useUnlockModeSetup()

  function selectMode(mode: UnlockMode): void {
    onClose()
    setUpUnlockMode(mode)
  }

  return (
    <Sheet
      title={t("gestures.lockOffTitle")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("gestures.addAnother")} onPress={() => selectMode("gesture")} />
          <Button
            variant="outlined"
            label={t("gestures.chooseTimePin")}
            onPress={() => selectMode("timePin")}
          />
        </>
      }
    >
      <Text color="textSecondary">{t("gestures.lockOffMessage")}</Text>
    </Sheet>
  )
}
