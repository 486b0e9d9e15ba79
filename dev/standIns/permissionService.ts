import { reaction } from "mobx"

import type { PermissionService } from "@/services/permissions/PermissionService"

import { type Device, updateDevice } from "../device"

export function createPermissionService(device: Device): PermissionService {
  return {
    getGrants: async () => ({ ...device.grants }),
    async requestPermission(permission) {
      updateDevice(device, {
        grants: { ...device.grants, [permission]: !device.arePromptsBlocked },
      })
      return { isBlocked: device.arePromptsBlocked }
    },
    openAppInfo: async () => undefined,
    consumeRequestedPermission: async () => null,
    addChangeListener: (listener) => reaction(() => device.grants, listener),
  }
}
