import { reaction } from "mobx"

import {
  isSpecialPermission,
  type Permission,
  type PermissionService,
} from "@/services/permissions/PermissionService"

import { type Device, updateDevice } from "../device"

export function createPermissionService(device: Device): PermissionService {
  function answerRequest(permission: Permission): void {
    if (device.promptResult !== "granted") return
    updateDevice(device, { grants: { ...device.grants, [permission]: true } })
  }

  return {
    getGrants: async () => ({ ...device.grants }),
    async requestPermission(permission) {
      answerRequest(permission)
      return device.promptResult
    },
    async openSettingsPage(page) {
      if (isSpecialPermission(page)) answerRequest(page)
    },
    consumeRequestedPermission: async () => null,
    addChangeListener: (listener) => reaction(() => device.grants, listener),
  }
}
