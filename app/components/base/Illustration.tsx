import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { radius, type Tone, useColors } from "@/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"

export type IllustrationContent = { tone?: Tone } & ({ icon: IconName } | { children: ReactNode })
type IllustrationProps = IllustrationContent & { size: number }

/** Two tinted discs behind a duotone icon or a drawing. */
export function Illustration({ size, tone = "primary", ...content }: IllustrationProps): ReactNode {
  const colors = useColors()
  return (
    <View
      aria-hidden
      style={[
        styles.outerDisc,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <View style={[styles.innerDisc, { backgroundColor: colors[tone] }]} />
      {"icon" in content ? (
        <Icon name={content.icon} size={size * 0.36} color={tone} weight="duotone" />
      ) : (
        <View>{content.children}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  outerDisc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  innerDisc: {
    position: "absolute",
    width: "70%",
    height: "70%",
    borderRadius: radius.round,
    opacity: 0.12,
  },
})
