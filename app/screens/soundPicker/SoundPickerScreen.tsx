import { useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner, Header, IconButton, Screen } from "@/components/base"
import { LinkRow, RadioRow, Section } from "@/components/settings"
import type { SoundImportError } from "@/models/appearance/SoundStore"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { getSoundOptions } from "./soundOptions"

export const SoundPickerScreen = observer(function SoundPickerScreen({
  route,
}: ScreenProps<"SoundPicker">) {
  const { t } = useTranslation()
  const { appearanceSettings, soundStore } = useRootStore().appearance
  const { soundPlayer } = useServices()
  const [error, setError] = useState<SoundImportError | null>(null)
  const { event } = route.params

  useEffect(() => () => soundPlayer.stopSound(), [soundPlayer])

  async function previewSound(source: string): Promise<void> {
    setError((await soundStore.playSound(source)) ? null : "unplayable")
  }

  function selectSound(source: string | null): void {
    soundStore.selectSound(event, source)
    if (source === null) soundPlayer.stopSound()
    else void previewSound(source)
  }

  const [importFile, isImporting] = useAsyncAction(async () => {
    const result = await soundStore.importSoundFile(event)
    setError(result === "imported" || result === "cancelled" ? null : result)
  })

  return (
    <Screen
      header={<Header title={t(`sounds.title.${event}`)} />}
      footer={error && <Banner tone="error" message={t(`sounds.error.${error}`)} />}
    >
      <Section>
        {getSoundOptions(appearanceSettings.value, event).map(({ name, source, isSelected }) => (
          <View key={source} style={styles.option}>
            <View style={styles.radio}>
              <RadioRow label={name} isSelected={isSelected} onPress={() => selectSound(source)} />
            </View>
            {source !== null && (
              <IconButton
                icon="play"
                color="primary"
                label={t("sounds.play", { name })}
                onPress={() => previewSound(source)}
              />
            )}
          </View>
        ))}
      </Section>
      <Section note={t("sounds.note")}>
        <LinkRow
          icon="fileAudio"
          label={t("sounds.chooseFile")}
          isBusy={isImporting}
          onPress={importFile}
        />
      </Section>
    </Screen>
  )
})

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xxs },
  radio: { flex: 1 },
})
