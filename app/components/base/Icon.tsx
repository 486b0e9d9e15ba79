import { View } from "react-native"
import type { IconWeight } from "phosphor-react-native"
import type { ReactNode } from "react"

import { type ColorName, useColors } from "@/theme"

import { type IconName, ICONS } from "./icons"

type IconProps = { name: IconName; size?: number; color?: ColorName; weight?: IconWeight }

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = "text", weight }: IconProps): ReactNode {
  const colors = useColors()
  const PhosphorIcon = ICONS[name]
  return (
    <View aria-hidden>
      <PhosphorIcon size={size} color={colors[color]} weight={weight} />
    </View>
  )
}
