import type { ReactNode } from "react"

import type { Gradient } from "@core/wallpaper/gradient"
import { useServices } from "@/services/useServices"

export function GradientFill({ gradient }: { gradient: Gradient }): ReactNode {
  const { LinearGradient } = useServices()
  const { from, to, angle } = gradient
  return <LinearGradient colors={[from, to]} locations={[0, 1]} angle={angle} />
}
