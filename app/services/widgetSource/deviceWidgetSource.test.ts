import { DeviceEventEmitter, TurboModuleRegistry } from "react-native"

const sourcesById = new Map()

const nativeWidgets = {
  startObserving: async (subscriptionId, source) => sourcesById.set(subscriptionId, source),
  stopObserving: async (subscriptionId) => sourcesById.delete(subscriptionId),
  onSourceChanged: (listener) => DeviceEventEmitter.addListener("onSourceChanged", listener),
}

function addListener(source: string, listener: () => void) {
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeWidgets)
  return jest.requireActual("./deviceWidgetSource").addSourceListener(source, listener)
}

function emitChange(changedSource: string) {
  for (const [subscriptionId, source] of sourcesById) {
    if (source === changedSource) DeviceEventEmitter.emit("onSourceChanged", subscriptionId)
  }
}

afterEach(() => sourcesById.clear())

it("calls only the listeners of the source that changed", () => {
  const changedSources = []
  addListener("battery", () => changedSources.push("battery"))
  addListener("torch", () => changedSources.push("torch"))

  emitChange("torch")

  expect(changedSources).toEqual(["torch"])
})

it("stops the native observer of a removed listener", () => {
  const removeListener = addListener("battery", jest.fn())

  removeListener()

  expect(sourcesById.size).toBe(0)
})
