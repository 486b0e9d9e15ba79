import { View } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles, radius } from "@/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"

type IllustrationProps = { size: number } & ({ icon: IconName } | { children: ReactNode })

/** Two tinted discs behind a duotone icon or a drawing. */
export function Illustration({ size, ...content }: IllustrationProps): ReactNode {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.outerDisc, { width: size, height: size }]}>
      <View style={styles.innerDisc} />
      {"icon" in content ? (
        <Icon name={content.icon} size={size * 0.36} color="primary" weight="duotone" />
      ) : (
        <View>{content.children}</View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  outerDisc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  innerDisc: {
    position: "absolute",
    width: "70%",
    height: "70%",
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    opacity: 0.12,
  },
}))
