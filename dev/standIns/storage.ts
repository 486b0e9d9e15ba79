import { runInAction } from "mobx"

import type { SecretStore } from "@/services/secretStore/SecretStore"
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage"

import type { Device } from "../device"
import { simulateBehavior } from "./simulateBehavior"

export function createStorage(device: Device): KeyValueStorage {
  return {
    getAllKeys: async () => Object.keys(device.storage),
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, device.storage[key] ?? null])),
    setItem: (key, value) => applyWrite(device, () => (device.storage[key] = value)),
    removeItem: (key) => applyWrite(device, () => Reflect.deleteProperty(device.storage, key)),
  }
}

export function createSecretStore(device: Device): SecretStore {
  return {
    getSecret: async (key) => device.secrets[key] ?? null,
    setSecret: (key, value) => applyWrite(device, () => (device.secrets[key] = value)),
    removeSecret: (key) => applyWrite(device, () => Reflect.deleteProperty(device.secrets, key)),
  }
}

async function applyWrite(device: Device, write: () => void): Promise<void> {
  await simulateBehavior(device, "storage")
  runInAction(write)
}
