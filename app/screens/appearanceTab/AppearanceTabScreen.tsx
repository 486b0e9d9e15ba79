import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/base"
import { LinkRow, Section, SegmentedSection } from "@/components/settings"
import { UNLOCK_ANIMATIONS, type UnlockAnimation } from "@/config/appearance"
import { SOUND_EVENTS } from "@/config/sounds"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { getSoundOptions } from "../soundPicker/soundOptions"
import { FileErrorBanners } from "./FileErrorBanners"
import { LockOptionsSection } from "./LockOptionsSection"
import { ThumbnailSection } from "./ThumbnailSection"
import { TrailSection } from "./TrailSection"

export const AppearanceTabScreen = observer(function AppearanceTabScreen() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const navigation = useStackNavigation()
  const [isAnimating, setIsAnimating] = useState(false)

  function selectAnimation(animation: UnlockAnimation): void {
    appearanceSettings.updateValue({ animation })
    setIsAnimating(true)
  }

  return (
    <Screen tabTitle={t("home.tabs.AppearanceTab")}>
      <FileErrorBanners />
      <ThumbnailSection
        transition={{ isExiting: isAnimating, onExited: () => setIsAnimating(false) }}
      />
      <SegmentedSection
        label={t("appearance.animationLabel")}
        options={UNLOCK_ANIMATIONS}
        value={appearanceSettings.value.animation}
        getOptionLabel={(animation) => t(`appearance.animation.${animation}`)}
        onSelect={selectAnimation}
      />
      <TrailSection />
      <Section title={t("sounds.section")}>
        {SOUND_EVENTS.map((event) => (
          <LinkRow
            key={event}
            icon="speakerHigh"
            label={t(`sounds.title.${event}`)}
            value={
              getSoundOptions(appearanceSettings.value, event).find((option) => option.isSelected)
                ?.name
            }
            onPress={() => navigation.navigate("SoundPicker", { event })}
          />
        ))}
      </Section>
      <LockOptionsSection />
    </Screen>
  )
})
