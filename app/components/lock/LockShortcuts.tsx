import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { Shortcut } from "@core/unlock/lockStatus"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import type { IconName } from "../base"
import { WallpaperRegion } from "../wallpaper/WallpaperRegion"
import { TorchButton } from "../widgets/TorchButton"
import { FingerprintButton } from "./FingerprintButton"
import { ShortcutButton } from "./ShortcutButton"

const SHORTCUT_ICONS: Record<Shortcut, IconName> = { call: "phone", alarm: "alarm" }

export function LeftShortcuts(): ReactNode {
  return (
    <ShortcutColumn shortcut="call">
      <TorchButton />
    </ShortcutColumn>
  )
}

export function RightShortcuts(): ReactNode {
  return (
    <ShortcutColumn shortcut="alarm">
      <FingerprintButton />
    </ShortcutColumn>
  )
}

type ShortcutColumnProps = {
  shortcut: Shortcut
  /** A button above `shortcut`. */
  children?: ReactNode
}

function ShortcutColumn({ shortcut, children }: ShortcutColumnProps): ReactNode {
  const { t } = useTranslation()
  const { unlockStore } = useRootStore().lock
  const gap = useContentSize().isTall ? spacing.sm : spacing.xs
  return (
    <WallpaperRegion name={shortcut} content="icons" style={{ gap }}>
      {children}
      <ShortcutButton
        icon={SHORTCUT_ICONS[shortcut]}
        label={t(`lock.shortcut.${shortcut}`)}
        onPress={() => unlockStore.sendEvent({ type: "shortcutPressed", shortcut })}
      />
    </WallpaperRegion>
  )
}
