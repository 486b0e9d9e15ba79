// The notice is the one card that can follow an authentication. Its items share that card.
import type { NoticeItem, UnlockState } from "./unlockState"

/** Does nothing unless the owner has just authenticated. */
export function addNoticeItem(state: UnlockState, item: NoticeItem): UnlockState {
  if (state.phase !== "dismissing" && state.phase !== "notice") return state
  return { ...state, phase: "notice", noticeItems: [...state.noticeItems, item] }
}

/** Removing the last item dismisses the notice. */
export function removeNoticeItem(state: UnlockState, item: NoticeItem): UnlockState {
  if (state.phase !== "notice") return state
  const noticeItems = state.noticeItems.filter((otherItem) => otherItem !== item)
  return { ...state, noticeItems, phase: noticeItems.length > 0 ? "notice" : "dismissing" }
}
