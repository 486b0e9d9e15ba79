import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"

import { hideErrorToast } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { ClockSettingsScreen } from "@/screens/clockSettings/ClockSettingsScreen"
import { GestureManagerScreen } from "@/screens/gestureManager/GestureManagerScreen"
import { GestureRecorderScreen } from "@/screens/gestureRecorder/GestureRecorderScreen"
import { GestureTestScreen } from "@/screens/gestureTest/GestureTestScreen"
import { HelpScreen } from "@/screens/help/HelpScreen"
import { HelpTopicScreen } from "@/screens/help/HelpTopicScreen"
import { IntruderEventScreen } from "@/screens/intruderEvent/IntruderEventScreen"
import { IntruderLogScreen } from "@/screens/intruderLog/IntruderLogScreen"
import { IntruderPhotoScreen } from "@/screens/intruderPhoto/IntruderPhotoScreen"
import { LicensesScreen } from "@/screens/licenses/LicensesScreen"
import { LicenseTextScreen } from "@/screens/licenses/LicenseTextScreen"
import { LockPreviewScreen } from "@/screens/lockPreview/LockPreviewScreen"
import { LockWidgetsScreen } from "@/screens/lockWidgets/LockWidgetsScreen"
import { MailAccountScreen } from "@/screens/mailAccount/MailAccountScreen"
import { OnboardingEnableLockScreen } from "@/screens/onboarding/OnboardingEnableLockScreen"
import { OnboardingGestureScreen } from "@/screens/onboarding/OnboardingGestureScreen"
import { OnboardingMakerScreen } from "@/screens/onboarding/OnboardingMakerScreen"
import { OnboardingPermissionScreen } from "@/screens/onboarding/OnboardingPermissionScreen"
import { OnboardingPinScreen } from "@/screens/onboarding/OnboardingPinScreen"
import { OnboardingTrialScreen } from "@/screens/onboarding/OnboardingTrialScreen"
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen"
import { PermissionScreen } from "@/screens/permission/PermissionScreen"
import { PrivacyScreen } from "@/screens/privacy/PrivacyScreen"
import { ProtectionCheckScreen } from "@/screens/protectionCheck/ProtectionCheckScreen"
import { RecoveryPinScreen } from "@/screens/recoveryPin/RecoveryPinScreen"
import { SoundPickerScreen } from "@/screens/soundPicker/SoundPickerScreen"
import { TimePinScreen } from "@/screens/timePin/TimePinScreen"
import { TimePinBuilderScreen } from "@/screens/timePinBuilder/TimePinBuilderScreen"
import { TrailSettingsScreen } from "@/screens/trailSettings/TrailSettingsScreen"
import { WallpaperFramingScreen } from "@/screens/wallpaperFraming/WallpaperFramingScreen"
import { WallpaperPickerScreen } from "@/screens/wallpaperPicker/WallpaperPickerScreen"
import { useColors } from "@/theme"

import { HomeTabs } from "./HomeTabs"
import type { StackRoutes } from "./routes"

const Stack = createNativeStackNavigator<StackRoutes>()

export const AppNavigator = observer(function AppNavigator() {
  const { onboardingStore } = useRootStore()
  const { background } = useColors()
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }

  return (
    <NavigationContainer theme={theme} onStateChange={hideErrorToast}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingStore.isComplete ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="RecoveryPin" component={RecoveryPinScreen} />
            <Stack.Screen name="GestureManager" component={GestureManagerScreen} />
            <Stack.Screen
              name="GestureRecorder"
              component={GestureRecorderScreen}
              getId={({ params }) => params.gestureId}
            />
            <Stack.Screen name="GestureTest" component={GestureTestScreen} />
            <Stack.Screen name="TimePin" component={TimePinScreen} />
            <Stack.Screen name="TimePinBuilder" component={TimePinBuilderScreen} />
            <Stack.Screen name="IntruderLog" component={IntruderLogScreen} />
            <Stack.Screen name="IntruderEvent" component={IntruderEventScreen} />
            <Stack.Screen
              name="IntruderPhoto"
              component={IntruderPhotoScreen}
              options={{ animation: "fade" }}
            />
            <Stack.Screen name="MailAccount" component={MailAccountScreen} />
            <Stack.Screen name="WallpaperPicker" component={WallpaperPickerScreen} />
            <Stack.Screen
              name="WallpaperFraming"
              component={WallpaperFramingScreen}
              options={{ animation: "fade" }}
            />
            <Stack.Screen name="ClockSettings" component={ClockSettingsScreen} />
            <Stack.Screen name="TrailSettings" component={TrailSettingsScreen} />
            <Stack.Screen name="LockWidgets" component={LockWidgetsScreen} />
            <Stack.Screen name="SoundPicker" component={SoundPickerScreen} />
            <Stack.Screen
              name="LockPreview"
              component={LockPreviewScreen}
              options={{ animation: "fade", presentation: "transparentModal" }}
            />
            <Stack.Screen name="ProtectionCheck" component={ProtectionCheckScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen
              name="OnboardingPermission"
              component={OnboardingPermissionScreen}
              getId={({ params }) => params.permission}
            />
            <Stack.Screen name="OnboardingMaker" component={OnboardingMakerScreen} />
            <Stack.Screen name="OnboardingPin" component={OnboardingPinScreen} />
            <Stack.Screen name="OnboardingGesture" component={OnboardingGestureScreen} />
            <Stack.Screen name="OnboardingEnableLock" component={OnboardingEnableLockScreen} />
            <Stack.Screen name="OnboardingTrial" component={OnboardingTrialScreen} />
          </>
        )}
        <Stack.Screen name="Permission" component={PermissionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
})
