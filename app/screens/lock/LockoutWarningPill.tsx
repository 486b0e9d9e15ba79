import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"

import { useLockoutWarning } from "@/components/lock/useLockoutWarning"
import { WarningPill } from "@/components/lock/WarningPill"
import { ColorsContext, spacing } from "@/theme"
import { lightColors } from "@/theme/colors"

/** Its fill is opaque, so the same colours are readable on every wallpaper. */
export const LockoutWarningPill = observer(function LockoutWarningPill() {
  const warning = useLockoutWarning()
  if (warning === null) return null
  return (
    <View style={styles.container}>
      <ColorsContext value={lightColors}>
        <WarningPill text={warning} />
      </ColorsContext>
    </View>
  )
})

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xxs },
})
