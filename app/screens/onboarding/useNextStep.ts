import type { OnboardingStep } from "@/models/OnboardingStore"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

/** Returns a function that opens the first unfinished step after `currentStep`. */
export function useNextStep(currentStep: OnboardingStep): () => void {
  const { onboardingStore } = useRootStore()
  const navigation = useStackNavigation()

  return function openNextStep() {
    // A slow save can finish after the owner has moved on.
    if (!navigation.isFocused()) return
    const step = onboardingStore.findNextStep(currentStep)
    switch (step) {
      case "maker":
        return navigation.navigate("OnboardingMaker")
      case "recoveryPin":
        return navigation.navigate("OnboardingPin")
      case "gesture":
        return navigation.navigate("OnboardingGesture")
      case "enableLock":
        return navigation.navigate("OnboardingEnableLock", { method: "gesture" })
      case "trial":
        return navigation.navigate("OnboardingTrial")
      default:
        return navigation.navigate("OnboardingPermission", { permission: step })
    }
  }
}
