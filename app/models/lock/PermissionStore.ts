import { getEnv, type Instance, types } from "mobx-state-tree"

import { type Permission, PERMISSIONS } from "@/services/permissions/PermissionService"
import { logRejection } from "@/utils/logger"

import type { Environment } from "../environment"

const PermissionModel = types
  .model("PermissionStore")
  .volatile(() => ({
    missingPermissions: [...PERMISSIONS] as Permission[],
    /** Permissions for which Android no longer shows its prompt. */
    blockedPermissions: [] as Permission[],
    /** The permission whose step the settings should open, after a tap on its loss notification. */
    requestedPermission: null as Permission | null,
  }))
  .views((self) => ({
    isGranted(permission: Permission): boolean {
      return !self.missingPermissions.includes(permission)
    },
  }))
  .actions((self) => ({
    setMissingPermissions(permissions: Permission[]): void {
      self.missingPermissions = permissions
      self.blockedPermissions = self.blockedPermissions.filter((name) => permissions.includes(name))
    },
    addBlockedPermission(permission: Permission): void {
      self.blockedPermissions = [...self.blockedPermissions, permission]
    },
    setRequestedPermission(permission: Permission | null): void {
      self.requestedPermission = permission
    },
  }))
  .actions((self) => {
    const { permissions } = getEnv<Environment>(self)

    async function refreshGrants(): Promise<void> {
      const grants = await permissions.getGrants()
      self.setMissingPermissions(PERMISSIONS.filter((permission) => !grants[permission]))
      const requestedPermission = await permissions.consumeRequestedPermission()
      if (requestedPermission) self.setRequestedPermission(requestedPermission)
    }

    async function requestPermission(permission: Permission): Promise<void> {
      const { isBlocked } = await permissions.requestPermission(permission)
      if (isBlocked) self.addBlockedPermission(permission)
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
