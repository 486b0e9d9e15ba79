/** Returns whether its request is still the latest one. */
export type IsLatest = () => boolean

/** Returns a function that begins a request and supersedes every earlier one. */
export function createRequestTracker(): () => IsLatest {
  let latestRequestId = 0
  return function beginRequest() {
    latestRequestId += 1
    const requestId = latestRequestId
    return () => requestId === latestRequestId
  }
}
