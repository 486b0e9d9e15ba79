import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner, Screen, showToast } from "@/components/base"
import { ProblemBanner } from "@/components/protection/ProblemBanner"
import { LinkRow, Section } from "@/components/settings"
import { StorageBanners } from "@/components/storage/StorageBanners"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useServices } from "@/services/useServices"

import { LockDelayRow } from "./LockDelayRow"
import { MissingPermissionsBanner } from "./MissingPermissionsBanner"
import { PhoneAppRow } from "./PhoneAppRow"
import { ProtectionCheckRow } from "./ProtectionCheckRow"
import { SetupChecklist } from "./SetupChecklist"
import { StatusCard } from "./StatusCard"
import { UnlockMethodSection } from "./UnlockMethodSection"

export const LockTabScreen = observer(function LockTabScreen() {
  const { t } = useTranslation()
  const { lockOptionsStore, lockStore, protectionStore } = useRootStore().lock
  const { lock } = useServices()
  const navigation = useStackNavigation()
  const { options } = lockOptionsStore

  function handleLockNow(): void {
    if (lockStore.isEnabled) lock.requestLock()
    else showToast("error", t("home.enableFirst"))
  }

  return (
    <Screen tabTitle={t("home.tabs.LockTab")}>
      <StatusCard />
      <StorageBanners />
      {protectionStore.verdict === "needsAttention" && (
        <ProblemBanner onReview={() => navigation.navigate("ProtectionCheck")} />
      )}
      {!lockStore.isEnabled && <SetupChecklist />}
      <MissingPermissionsBanner />
      <UnlockMethodSection />
      {lockOptionsStore.hasLoadFailed && (
        <Banner
          tone="error"
          message={t("lockOptions.loadFailed")}
          actions={[{ label: t("common.tryAgain"), onPress: lockOptionsStore.loadOptions }]}
        />
      )}
      <Section>
        {options && <LockDelayRow lockDelayMs={options.lockDelayMs} />}
        <ProtectionCheckRow />
        {options && <PhoneAppRow isAllowed={options.isPhoneAppAllowed} />}
      </Section>
      <Section>
        <LinkRow icon="deviceMobile" label={t("home.lockNow")} onPress={handleLockNow} />
        <LinkRow
          icon="question"
          label={t("help.title")}
          onPress={() => navigation.navigate("Help")}
        />
        <LinkRow
          icon="shieldCheck"
          label={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </Section>
    </Screen>
  )
})
