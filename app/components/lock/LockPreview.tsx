import type { ReactNode } from "react"

import { LockBackdrop, type LockBackdropProps } from "../wallpaper/LockBackdrop"
import { LockContentPreview } from "./LockContentPreview"
import { PreviewTrail } from "./PreviewTrail"

/** The lock screen as it is now configured, with the flourish as its trail. It takes no input. */
export function LockPreview({ children, ...backdropProps }: Partial<LockBackdropProps>): ReactNode {
  return (
    <LockBackdrop {...backdropProps}>
      <LockContentPreview drawing={<PreviewTrail />} />
      {children}
    </LockBackdrop>
  )
}
