import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"

import { LOCK_DELAYS_MS, type LockDelayMs } from "@core/unlock/lockOptions"
import { Sheet, Text } from "@/components/base"
import { LinkRow, RadioRow } from "@/components/settings"
import { useSaveLockOptions } from "@/components/storage/useSaveLockOptions"
import { spacing } from "@/theme"

export function LockDelayRow({ lockDelayMs }: { lockDelayMs: LockDelayMs }): ReactNode {
  const { t } = useTranslation()
  const [saveLockOptions] = useSaveLockOptions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const label = t("lockOptions.delay.label")

  function selectDelay(delayMs: LockDelayMs): void {
    setIsSheetOpen(false)
    void saveLockOptions({ lockDelayMs: delayMs })
  }

  return (
    <>
      <LinkRow
        icon="timer"
        label={label}
        value={t(`lockOptions.delay.options.${lockDelayMs}ms`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} isPadded={false} onClose={() => setIsSheetOpen(false)}>
          <Text variant="secondary" color="textSecondary" style={styles.note}>
            {t("lockOptions.delay.note")}
          </Text>
          <View role="radiogroup" aria-label={label}>
            {LOCK_DELAYS_MS.map((delayMs) => (
              <RadioRow
                key={delayMs}
                label={t(`lockOptions.delay.options.${delayMs}ms`)}
                isSelected={delayMs === lockDelayMs}
                onPress={() => selectDelay(delayMs)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
})
