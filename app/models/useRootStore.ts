import { createContext, use } from "react"

import type { RootStore } from "./RootStore"

export const RootStoreContext = createContext<RootStore | null>(null)

export function useRootStore(): RootStore {
  const rootStore = use(RootStoreContext)
  if (!rootStore) throw new Error("useRootStore requires a RootStoreContext provider")
  return rootStore
}
