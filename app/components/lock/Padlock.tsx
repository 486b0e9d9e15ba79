import { View } from "react-native"
import type { ReactNode } from "react"
import Svg, { Path } from "react-native-svg"

import { useColors } from "@/theme"

const SIZE = 24

/** A rounded body with a keyhole cut out. */
const BODY_PATH =
  "M7 10h10a3 3 0 0 1 3 3v7a3 3 0 0 1 -3 3H7a3 3 0 0 1 -3 -3v-7a3 3 0 0 1 3 -3Z" +
  "M11.2 16.9V19a0.8 0.8 0 0 0 1.6 0v-2.1a1.8 1.8 0 1 0 -1.6 0Z"
const CLOSED_SHACKLE_PATH = "M8 11V6.2a4 4 0 0 1 8 0V11"
const OPEN_SHACKLE_PATH = "M14.5 11V6.2a4 4 0 0 1 8 0V8"

/** Phosphor's padlock has a wide body and a low shackle, and reads as a bag at this size. */
export function Padlock({ isOpen = false }: { isOpen?: boolean }): ReactNode {
  const { text } = useColors()
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Path
          d={isOpen ? OPEN_SHACKLE_PATH : CLOSED_SHACKLE_PATH}
          fill="none"
          stroke={text}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path d={BODY_PATH} fill={text} fillRule="evenodd" />
      </Svg>
    </View>
  )
}
