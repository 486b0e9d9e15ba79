import { AppState } from "react-native"

/** Calls `listener` whenever either Activity resumes. Returns a function that removes it. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener()
  })
  return () => subscription.remove()
}
