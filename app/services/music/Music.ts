import type { MusicCommand, MusicSession } from "@core/widgets/music"

import type { WidgetSource } from "../widgetSource/WidgetSource"

/** Other apps' players. Both methods reject without notification access. */
export interface Music extends WidgetSource {
  /** Resolves with the sessions in Android's order of priority. */
  getSessions(): Promise<MusicSession[]>
  /** Does nothing when the session has ended. */
  sendCommand(sessionId: string, command: MusicCommand): Promise<void>
}
