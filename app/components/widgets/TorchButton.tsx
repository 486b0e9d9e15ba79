import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { useLockHint } from "../lock/LockHint"
import { ShortcutButton } from "../lock/ShortcutButton"

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }]

/** It takes a long press, so that a pocket does not switch it. TalkBack needs only a double tap. */
export const TorchButton = observer(function TorchButton() {
  const { t } = useTranslation()
  const { playHaptic, torchStore, widgetSettings } = useRootStore().widgets
  const { setHintKey } = useLockHint()
  if (!widgetSettings.value.isTorchEnabled) return null
  // Reading isOn observes the torch, so one that Android lists later still gets its button.
  const { isOn, isPresent } = torchStore
  if (!isPresent) return null

  async function toggleTorch(): Promise<void> {
    playHaptic("longPress")
    const isSuccess = await torchStore.toggleTorch()
    setHintKey(isSuccess ? null : "widgets.torch.failed")
  }

  return (
    <ShortcutButton
      icon="flashlight"
      label={t("widgets.torch.label")}
      role="switch"
      aria-checked={isOn}
      isActive={isOn}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleTorch}
      onLongPress={toggleTorch}
      onPress={() =>
        setHintKey(isOn ? "widgets.torch.holdToTurnOff" : "widgets.torch.holdToTurnOn")
      }
    />
  )
})
