import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { compareStructural } from "mobx"
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context"

type LockWindowProviderProps = { readMetrics: () => Metrics; children?: ReactNode }

/**
 * Gives the lock its size and insets in place of SafeAreaProvider. That one renders nothing before
 * its first insets event, which needs the screen on, and its insets change when the bars hide.
 */
export function LockWindowProvider({ readMetrics, children }: LockWindowProviderProps): ReactNode {
  const [metrics, setMetrics] = useState(readMetrics)

  function handleLayout(): void {
    const nextMetrics = readMetrics()
    if (!compareStructural(metrics, nextMetrics)) setMetrics(nextMetrics)
  }

  return (
    <View testID="lock-window" onLayout={handleLayout} style={styles.window}>
      <SafeAreaFrameContext value={metrics.frame}>
        <SafeAreaInsetsContext value={metrics.insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  )
}

const styles = StyleSheet.create({ window: { flex: 1 } })
