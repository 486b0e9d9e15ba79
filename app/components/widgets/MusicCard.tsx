import { Image, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { MusicCommand, MusicSession } from "@core/widgets/music"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { Icon, type IconName, Touchable } from "../base"
import { useLockHint } from "../lock/LockHint"
import { useCardStyles } from "./cardStyles"
import { CardTexts } from "./CardTexts"

const ARTWORK_SIZE = 40

/** A narrower card leaves the part out, so that the title stays readable. */
const MIN_CARD_WIDTHS = { previous: 300, artwork: 248, next: 200 }

const COMMAND_ICONS: Record<MusicCommand, { name: IconName; size: number }> = {
  previous: { name: "skipBack", size: 20 },
  play: { name: "play", size: 26 },
  pause: { name: "pause", size: 26 },
  next: { name: "skipForward", size: 20 },
}

type MusicCardProps = {
  session: MusicSession
  availableWidth: number
}

export function MusicCard({ session, availableWidth }: MusicCardProps): ReactNode {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const styles = useStyles()
  const { musicStore } = useRootStore().widgets
  const { setHintKey } = useLockHint()

  async function sendCommand(command: MusicCommand): Promise<void> {
    const isSuccess = await musicStore.sendCommand(session.id, command)
    setHintKey(isSuccess ? null : "widgets.music.failed")
  }

  function renderButton(command: MusicCommand, isEnabled: boolean): ReactNode {
    return (
      <Touchable
        aria-label={t(`widgets.music.command.${command}`)}
        disabled={!isEnabled}
        feedback="highlight"
        onPress={() => sendCommand(command)}
        style={styles.button}
      >
        <Icon {...COMMAND_ICONS[command]} weight="fill" />
      </Touchable>
    )
  }

  return (
    <View style={[cardStyles.card, styles.card]}>
      {availableWidth >= MIN_CARD_WIDTHS.artwork && (
        <View aria-hidden style={styles.artwork}>
          <Icon name="musicNotes" size={20} weight="fill" />
          {session.artworkUri !== null && (
            <Image source={{ uri: session.artworkUri }} style={styles.image} />
          )}
        </View>
      )}
      <CardTexts title={session.title} subtitle={session.artist} />
      {availableWidth >= MIN_CARD_WIDTHS.previous &&
        renderButton("previous", session.canSkipToPrevious)}
      {renderButton(session.playback === "playing" ? "pause" : "play", true)}
      {availableWidth >= MIN_CARD_WIDTHS.next && renderButton("next", session.canSkipToNext)}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingLeft: spacing.sm, paddingRight: spacing.xxs },
  artwork: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    marginRight: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.controlBackground,
  },
  image: { position: "absolute", inset: 0 },
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
  },
}))
