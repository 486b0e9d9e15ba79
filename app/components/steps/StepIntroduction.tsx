import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { maxFontScales, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { Text } from "../base"

type StepIntroductionProps = {
  /** It is left out in landscape. */
  illustration: ReactNode
  headline: string
  children?: ReactNode
}

export function StepIntroduction({
  illustration,
  headline,
  children,
}: StepIntroductionProps): ReactNode {
  const { hasNarrowPanes, isLandscape } = useContentSize()
  return (
    <View style={styles.introduction}>
      {!isLandscape && illustration ? (
        <View style={styles.illustration}>{illustration}</View>
      ) : null}
      <Text
        role="heading"
        variant={hasNarrowPanes ? "header" : "headline"}
        maxFontSizeMultiplier={maxFontScales.medium}
      >
        {headline}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.xs },
  illustration: { marginBottom: spacing.xs },
})
