import { getEnv, type IAnyStateTreeNode } from "mobx-state-tree"

import type { Services } from "@/services/Services"

import type { Persistence } from "../persistence/Persistence"

export type Environment = Services & { persistence: Persistence }

export function getEnvironment(store: IAnyStateTreeNode): Environment {
  return getEnv<Environment>(store)
}
