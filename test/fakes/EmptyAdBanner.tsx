import { View } from "react-native"

export function EmptyAdBanner() {
  return <View testID="ad-banner" />
}
