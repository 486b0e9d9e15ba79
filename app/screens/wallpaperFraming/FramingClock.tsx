import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { InertContext } from "@/components/base/InertContext"
import { LockBody } from "@/components/lock/LockBody"
import { useRootStore } from "@/models/useRootStore"
import { useContentSize } from "@/utils/useContentSize"

/** About the height of the lock screen's footer, which a centred clock lies above. */
const FOOTER_HEIGHT = 136

/** The lock screen's own clock, without the controls that would hide the photo. */
export const FramingClock = observer(function FramingClock() {
  const { lockStore } = useRootStore().lock
  const insets = useSafeAreaInsets()
  const { isLandscape } = useContentSize()
  return (
    <View aria-hidden style={[styles.clock, insets, isLandscape && styles.landscapeClock]}>
      <InertContext value>
        <LockBody content={lockStore.activeMethods.at(0) ?? "gesture"} />
      </InertContext>
    </View>
  )
})

const styles = StyleSheet.create({
  clock: { position: "absolute", paddingBottom: FOOTER_HEIGHT, pointerEvents: "none" },
  landscapeClock: { right: "50%" },
})
