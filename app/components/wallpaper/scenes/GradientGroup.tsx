import { type ReactNode, useId } from "react"
import { Defs, G, LinearGradient, Stop } from "react-native-svg"

export type GradientStop = [offset: number, color: string, opacity?: number]

type GradientGroupProps = {
  stops: GradientStop[]
  /** How far the gradient leans to the right: 0 runs straight down, and 1 diagonally. */
  slant?: number
  children: ReactNode
}

/** Fills each SVG shape in `children` with a gradient over its own bounding box. */
export function GradientGroup({ stops, slant = 0, children }: GradientGroupProps): ReactNode {
  const gradientId = useId()
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={slant} y2={1}>
          {stops.map(([offset, color, opacity = 1]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <G fill={`url(#${gradientId})`}>{children}</G>
    </>
  )
}
