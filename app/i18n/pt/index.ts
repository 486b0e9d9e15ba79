import type { Catalog } from "../Catalog"
import { appearance, clock, color, sounds, unsplash, wallpaper } from "./appearance"
import { ads, common, storage } from "./common"
import { datePattern } from "./datePattern"
import { gestures, gestureTest, recorder } from "./gestures"
import { help, licenses } from "./help"
import { home } from "./home"
import { intruder, intruderLog, intruderRecord } from "./intruder"
import { keypad, lock, recoveryPin } from "./lock"
import { lockOptions } from "./lockOptions"
import { intruderStatus, mail, mailAccount } from "./mail"
import { onboarding, permissions } from "./onboarding"
import { privacy } from "./privacy"
import { protection } from "./protection"
import { builder, timePin } from "./timePin"
import { widgets } from "./widgets"

export const pt: Catalog = {
  ads,
  appearance,
  builder,
  clock,
  color,
  common,
  datePattern,
  gestures,
  gestureTest,
  help,
  home,
  intruder,
  intruderLog,
  intruderRecord,
  keypad,
  licenses,
  lock,
  lockOptions,
  intruderStatus,
  mail,
  mailAccount,
  onboarding,
  permissions,
  privacy,
  protection,
  recorder,
  recoveryPin,
  sounds,
  storage,
  timePin,
  unsplash,
  wallpaper,
  widgets,
}
