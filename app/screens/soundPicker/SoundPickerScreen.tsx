import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Banner, Header, IconButton, Screen } from "@/components/base"
import { LinkRow, RadioRow, Section } from "@/components/settings"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"

import { getSoundOptions } from "./soundOptions"

export const SoundPickerScreen = observer(function SoundPickerScreen({
  route,
}: ScreenProps<"SoundPicker">) {
  const { t } = useTranslation()
  const { appearanceSettings, soundPickerStore } = useRootStore().appearance
  const { error, importPhase } = soundPickerStore
  const { event } = route.params
  const importedPath = appearanceSettings.value.soundFiles[event]?.path

  useEffect(() => () => soundPickerStore.resetPicker(), [soundPickerStore])

  return (
    <Screen
      header={<Header title={t(`sounds.title.${event}`)} />}
      footer={error && <Banner tone="error" message={t(`sounds.error.${error}`)} />}
    >
      <Section>
        {getSoundOptions(appearanceSettings.value, event).map(({ name, source, isSelected }) => (
          <View key={source} style={styles.option}>
            <View style={styles.radio}>
              <RadioRow
                label={name}
                isSelected={isSelected}
                onPress={() => soundPickerStore.selectSound(event, source)}
              />
            </View>
            {source === importedPath && (
              <IconButton
                icon="trash"
                color="textSecondary"
                label={t("sounds.remove", { name })}
                onPress={() => soundPickerStore.removeSoundFile(event)}
              />
            )}
            {source !== null && (
              <IconButton
                icon="play"
                color="primary"
                label={t("sounds.play", { name })}
                onPress={() => soundPickerStore.previewSound(source)}
              />
            )}
          </View>
        ))}
      </Section>
      <Section note={t("sounds.note")}>
        <LinkRow
          icon="fileAudio"
          label={t("sounds.chooseFile")}
          isBusy={importPhase !== "idle"}
          onPress={() => soundPickerStore.importSoundFile(event)}
        />
      </Section>
    </Screen>
  )
})

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xxs },
  radio: { flex: 1 },
})
