import { getEnv, type Instance, types } from "mobx-state-tree"

import { type MusicCommand, type MusicSession, selectMusicSession } from "@core/widgets/music"

import { createLiveValue } from "./liveValue"
import { settleServiceCall } from "./serviceCall"
import type { WidgetDependencies } from "./widgetDependencies"

const MusicModel = types
  .model("MusicStore")
  .views((self) => {
    const dependencies = getEnv<WidgetDependencies>(self)
    const { music, queries, widgetSettings } = dependencies

    const session = createLiveValue(dependencies, {
      name: "music",
      source: music,
      isEnabled: () => widgetSettings.value.isMusicEnabled && queries.hasNotificationAccess(),
      readValue: async () => selectMusicSession(await music.getSessions()),
    })

    return {
      get session(): MusicSession | null {
        return session.get()
      },
    }
  })
  .actions((self) => ({
    /** Resolves with whether `command` reached the player. */
    async sendCommand(sessionId: string, command: MusicCommand): Promise<boolean> {
      const { clock, music } = getEnv<WidgetDependencies>(self)
      const call = music.sendCommand(sessionId, command)
      return (await settleServiceCall(`Music command "${command}"`, call, clock)).isSuccess
    },
  }))

export type MusicStore = Instance<typeof MusicModel>

export function createMusicStore(dependencies: WidgetDependencies): MusicStore {
  return MusicModel.create({}, dependencies)
}
