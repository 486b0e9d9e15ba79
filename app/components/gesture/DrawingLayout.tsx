import { ScrollView, StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

type DrawingLayoutProps = {
  top?: ReactNode
  pad: ReactNode
  bottom: ReactNode
  /** Stays in view when `top` and `bottom` scroll. */
  footer?: ReactNode
}

/** Keeps `pad` outside any scrolling view: between the controls, or beside them in landscape. */
export function DrawingLayout({ top, pad, bottom, footer }: DrawingLayoutProps): ReactNode {
  const { isLandscape } = useContentSize()
  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      {!isLandscape && top}
      {pad}
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape ? (
          <ScrollView contentContainerStyle={styles.sidePanelContent}>
            {top}
            {bottom}
          </ScrollView>
        ) : (
          bottom
        )}
        {footer}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm, marginBottom: -spacing.xs },
  landscapeLayout: { flexDirection: "row", gap: spacing.md },
  sidePanel: { flex: 1 },
  sidePanelContent: { flexGrow: 1, justifyContent: "space-between", gap: spacing.xxs },
})
