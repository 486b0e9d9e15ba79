import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"

import { LockOffBanner } from "./LockOffBanner"

/** Shows the result of a lock test that finishes after it has been mounted. */
export const LockTestBanner = observer(function LockTestBanner() {
  const { t } = useTranslation()
  const { protectionStore } = useRootStore().lock
  const lockTest = protectionStore.status?.lockTest
  const [previousTestMs] = useState(lockTest?.finishedAtMs)

  if (protectionStore.verdict === "off") return <LockOffBanner />
  if (!lockTest || lockTest.finishedAtMs === previousTestMs) {
    return <Banner tone="primary" icon="clock" message={t("protection.lockTestWaiting")} />
  }
  if (!lockTest.isPassed) {
    return (
      <Banner
        tone="error"
        title={t("protection.lockTestFailed.title")}
        message={t("protection.lockTestFailed.message")}
      />
    )
  }
  return <Banner tone="primary" icon="checkCircle" message={t("protection.lockTestPassed")} />
})
