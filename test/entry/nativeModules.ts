import { NativeModules, TurboModuleRegistry } from "react-native"

import { type Device, getDeviceInstant } from "@dev/device"
import { createLocaleService } from "@dev/standIns/localeService"
import { createLockService } from "@dev/standIns/lockService"

// What these two libraries export are native objects.
jest.mock("react-native-nitro-image", () => ({}))
jest.mock("react-native-vision-camera", () => ({}))

/** A native module whose calls never settle and whose events never fire. */
function createUnresponsiveModule(members: object = {}) {
  const createResult = () => Object.assign(new Promise(() => undefined), { remove: jest.fn() })
  return new Proxy(
    { getConstants: () => ({}), ...members },
    { get: (target, name) => (name in target ? target[name] : createResult) }
  )
}

function createStorageModule(values: Map<string, string>) {
  return {
    getKeys: async () => [...values.keys()],
    getValues: async (_database, keys) =>
      keys.map((key) => ({ key, value: values.get(key) ?? null })),
    setValues: async (_database, entries) =>
      entries.map(({ key, value }) => values.set(key, value)),
    removeValues: async (_database, keys) => keys.forEach((key) => values.delete(key)),
  }
}

/**
 * Installs the native side of the bridge, backed by `device`. Every module that unlocking and mail
 * do not need is unresponsive. Returns the modules that the tests inspect.
 */
export function installNativeModules(device: Device) {
  const locale = createLocaleService(device)
  const lock = createLockService(device)
  const modules = {
    ParaphLock: createUnresponsiveModule({
      ...lock,
      requestDismiss: jest.fn(),
      onLockStatusChanged: (listener) => ({ remove: lock.addStatusListener(listener) }),
    }),
    ParaphClock: {
      getBootCount: () => device.bootCount,
      getElapsedMs: () => getDeviceInstant(device).elapsedMs,
      waitFor: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    },
    ParaphDisplay: {
      getDisplayMetrics: () => ({
        width: 360,
        height: 780,
        cutoutTop: 32,
        cutoutRight: 0,
        cutoutBottom: 0,
        cutoutLeft: 0,
      }),
    },
    ParaphLocale: {
      startObserving: () => undefined,
      setOverlayHourFormat: locale.setOverlayHourFormat,
      onSettingsChanged: (listener) => ({ remove: locale.addChangeListener(listener) }),
    },
    ParaphPermissions: new Proxy({}, { get: () => async () => true }),
    ParaphMail: { send: jest.fn(async () => undefined), scheduleQueueRun: async () => undefined },
    ParaphWidgets: createUnresponsiveModule({
      getBatteryStatus: async () => ({ levelPercent: 82, isCharging: false }),
      getNextAlarm: async () => null,
      getTorchStatus: async () => ({ isPresent: true, isOn: false }),
    }),
    PermissionsAndroid: { checkPermission: async () => false },
    RNAsyncStorage: createStorageModule(new Map(Object.entries(device.storage))),
    RNCConfigModule: { getConfig: () => ({ config: {} }) },
    RNCNetInfo: createUnresponsiveModule({
      getCurrentState: async () => ({
        type: "wifi",
        isConnected: !device.isAirplaneMode,
        isInternetReachable: !device.isAirplaneMode,
      }),
    }),
    RNFSManager: createUnresponsiveModule({
      RNFSCachesDirectoryPath: "/cache",
      RNFSDocumentDirectoryPath: "/files",
      exists: async (path) => path in device.files,
    }),
    RNLocalize: {
      getLocales: () => locale.getLanguageTags().map((languageTag) => ({ languageTag })),
      uses24HourClock: locale.is24Hour,
    },
    RNSound: createUnresponsiveModule({
      getDirectories: () => ({}),
      prepare: (_fileName, _key, _options, onPrepared) => Promise.resolve(null).then(onPrepared),
    }),
    RNKeychainManager: createUnresponsiveModule({
      getGenericPasswordForOptions: async ({ service }) => ({ password: device.secrets[service] }),
    }),
  }
  Object.assign(NativeModules, modules)
  jest
    .spyOn(TurboModuleRegistry, "getEnforcing")
    .mockImplementation((name) => NativeModules[name] ?? createUnresponsiveModule())
  return modules
}
