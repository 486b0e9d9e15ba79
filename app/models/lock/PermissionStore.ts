import { compareShallow } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import {
  getPromptStatus,
  type PromptResult,
  type PromptStatus,
} from "@core/protection/promptStatus"
import {
  type Permission,
  type PermissionGrants,
  PERMISSIONS,
  type RuntimePermission,
} from "@/services/permissions/PermissionService"
import { logRejection } from "@/utils/logger"

import type { Environment } from "../environment"

const PermissionModel = types
  .model("PermissionStore")
  .volatile(() => ({
    /** null until the first successful read. */
    grants: null as PermissionGrants | null,
    /** The outcome of the latest prompt, for each permission that is still missing. */
    promptStatuses: {} as Partial<Record<Permission, PromptStatus>>,
    /** The permission that the settings should show, after a tap on its notification. */
    requestedPermission: null as Permission | null,
  }))
  .views((self) => ({
    get missingPermissions(): Permission[] {
      return PERMISSIONS.filter((permission) => self.grants?.[permission] === false)
    },
    isGranted(permission: Permission): boolean {
      return self.grants?.[permission] === true
    },
  }))
  .actions((self) => ({
    setGrants(grants: PermissionGrants): void {
      // Grants are read at every wake, which must not re-render the lock screen.
      if (compareShallow(self.grants, grants)) return
      self.grants = grants
      self.promptStatuses = Object.fromEntries(
        Object.entries(self.promptStatuses).filter(([name]) => !grants[name as Permission])
      )
    },
    setPromptResult(permission: Permission, result: PromptResult): void {
      const status = getPromptStatus(result, self.promptStatuses[permission])
      self.promptStatuses = { ...self.promptStatuses, [permission]: status }
    },
    setRequestedPermission(permission: Permission | null): void {
      self.requestedPermission = permission
    },
  }))
  .actions((self) => {
    const { permissions } = getEnv<Environment>(self)

    async function refreshGrants(): Promise<void> {
      self.setGrants(await permissions.getGrants())
      const requestedPermission = await permissions.consumeRequestedPermission()
      if (requestedPermission) self.setRequestedPermission(requestedPermission)
    }

    async function requestPermission(permission: RuntimePermission): Promise<void> {
      self.setPromptResult(permission, await permissions.requestPermission(permission))
      await refreshGrants()
    }

    function afterCreate(): void {
      permissions.addChangeListener(() => logRejection("Reading the permissions", refreshGrants()))
    }

    return { afterCreate, refreshGrants, requestPermission }
  })

export type PermissionStore = Instance<typeof PermissionModel>

export function createPermissionStore(environment: Environment): PermissionStore {
  return PermissionModel.create({}, environment)
}
