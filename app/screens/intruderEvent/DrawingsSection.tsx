import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import type { Drawing } from "@core/gesture/drawing"
import { Icon, Touchable } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { Section } from "@/components/settings"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { type Replay, ReplaySheet } from "./ReplaySheet"

export function DrawingsSection({ drawings }: { drawings: Drawing[] }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const [replay, setReplay] = useState<Replay | null>(null)
  const total = drawings.length

  function renderTile(drawing: Drawing, index: number): ReactNode {
    return (
      <Touchable
        key={index}
        aria-label={t("intruderRecord.replayOne", { number: index + 1, total })}
        onPress={() => setReplay({ drawings, startIndex: index, endIndex: index + 1 })}
        style={styles.tile}
      >
        <GestureThumbnail drawing={drawing} color="error" size={40} lineWidth={2.5} />
      </Touchable>
    )
  }

  return (
    <>
      <Section title={t("intruderRecord.drawings")}>
        <View style={styles.row}>
          <View style={styles.tiles}>{drawings.map(renderTile)}</View>
          <Touchable
            aria-label={t("intruderRecord.replayAll")}
            onPress={() => setReplay({ drawings, startIndex: 0, endIndex: total })}
            style={styles.playTarget}
          >
            <View style={styles.playCircle}>
              <Icon name="play" size={16} color="onFill" weight="fill" />
            </View>
          </Touchable>
        </View>
      </Section>
      {replay && <ReplaySheet replay={replay} onClose={() => setReplay(null)} />}
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  tiles: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { padding: spacing.xs, borderRadius: radius.button, backgroundColor: colors.background },
  playTarget: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  playCircle: {
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primaryFill,
  },
}))
