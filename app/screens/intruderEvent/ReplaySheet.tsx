import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import type { Drawing } from "@core/gesture/drawing"
import { sliceDrawing } from "@core/intruder/wrongDrawings"
import { Button, Sheet, Text } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import { createThemedStyles, radius, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { useReplay } from "./useReplay"

const CANVAS_HEIGHT_FRACTION = 0.3

/** The drawings from `startIndex` up to, but not including, `endIndex` are played. */
export type Replay = { drawings: Drawing[]; startIndex: number; endIndex: number }

type ReplaySheetProps = { replay: Replay; onClose: () => void }

export function ReplaySheet({ replay, onClose }: ReplaySheetProps): ReactNode {
  const { t } = useTranslation()
  const [playCount, setPlayCount] = useState(1)
  return (
    <Sheet
      title={t("intruderRecord.drawings")}
      onClose={onClose}
      footer={
        <Button
          variant="outlined"
          icon="arrowClockwise"
          label={t("intruderRecord.replayAgain")}
          onPress={() => setPlayCount(playCount + 1)}
        />
      }
    >
      <ReplayCanvas key={playCount} {...replay} />
    </Sheet>
  )
}

function ReplayCanvas({ drawings, startIndex, endIndex }: Replay): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const size = useContentSize().height * CANVAS_HEIGHT_FRACTION
  const frame = useReplay(drawings.slice(startIndex, endIndex))
  const index = startIndex + frame.index
  return (
    <View style={styles.canvas}>
      <GestureThumbnail
        drawing={drawings[index]}
        visibleStrokes={sliceDrawing(drawings[index], frame.progress)}
        color="error"
        size={size}
        lineWidth={5}
      />
      <Text variant="secondary" color="textSecondary">
        {t("intruderRecord.drawingNumber", { number: index + 1, total: drawings.length })}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  canvas: {
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}))
