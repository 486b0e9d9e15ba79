import { StyleSheet } from "react-native"
import type { ReactNode } from "react"
import NativeLinearGradient from "react-native-linear-gradient"

import type { LinearGradientProps } from "./LinearGradient"

export function DeviceLinearGradient(props: LinearGradientProps): ReactNode {
  return <NativeLinearGradient {...props} useAngle style={StyleSheet.absoluteFill} />
}
