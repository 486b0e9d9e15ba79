import { appearanceStates } from "./appearanceStates"
import { gestureStates } from "./gestureStates"
import { helpStates } from "./helpStates"
import { intruderStates } from "./intruderStates"
import { lockOptionStates } from "./lockOptionStates"
import { lockStates } from "./lockStates"
import { mailStates } from "./mailStates"
import { onboardingStates } from "./onboardingStates"
import { protectionStates } from "./protectionStates"
import { recordStates } from "./recordStates"
import { setupStates } from "./setupStates"
import { wallpaperStates } from "./wallpaperStates"
import { widgetStates } from "./widgetStates"

/** Every screen in every state. The screenshots and the accessibility tests both walk this list. */
export const SCREEN_STATES = [
  ...onboardingStates,
  ...setupStates,
  ...protectionStates,
  ...lockOptionStates,
  ...gestureStates,
  ...intruderStates,
  ...mailStates,
  ...recordStates,
  ...appearanceStates,
  ...wallpaperStates,
  ...lockStates,
  ...widgetStates,
  ...helpStates,
]
