import { useEffect } from "react"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { CommonActions } from "@react-navigation/native"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"
import { AppearanceTabScreen } from "@/screens/appearanceTab/AppearanceTabScreen"
import { IntruderTabScreen } from "@/screens/intruderTab/IntruderTabScreen"
import { LockTabScreen } from "@/screens/lockTab/LockTabScreen"

import type { ScreenProps, TabRoutes } from "./routes"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabRoutes>()

/** Also opens the screens requested from outside: by a notification, or by the lock's notice. */
export const HomeTabs = observer(function HomeTabs({ navigation }: ScreenProps<"Home">) {
  const { permissionStore, protectionStore, unlockStore } = useRootStore().lock
  const { requestedPermission } = permissionStore
  const { requestedRoute } = unlockStore

  useEffect(() => protectionStore.watchStatus(), [protectionStore])

  useEffect(() => {
    if (requestedPermission === null) return
    permissionStore.setRequestedPermission(null)
    // The notification about a stopped service names a permission that is still granted.
    if (permissionStore.isGranted(requestedPermission)) navigation.navigate("ProtectionCheck")
    else navigation.navigate("Permission", { permission: requestedPermission })
  }, [navigation, permissionStore, requestedPermission])

  useEffect(() => {
    if (requestedRoute === null) return
    unlockStore.setRequestedRoute(null)
    navigation.dispatch(CommonActions.navigate(requestedRoute.name, requestedRoute.params))
  }, [navigation, requestedRoute, unlockStore])

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="LockTab" component={LockTabScreen} />
      <Tabs.Screen name="IntruderTab" component={IntruderTabScreen} />
      <Tabs.Screen name="AppearanceTab" component={AppearanceTabScreen} />
    </Tabs.Navigator>
  )
})
