import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { Spinner } from "./Spinner"

/** Fills a screen whose content is loading. */
export function LoadingState(): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center" },
})
