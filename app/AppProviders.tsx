import type { ReactNode } from "react"
import { I18nextProvider } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"

import { i18n } from "./i18n"
import type { RootStore } from "./models/RootStore"
import { RootStoreContext } from "./models/useRootStore"
import type { Services } from "./services/Services"
import { ServicesContext } from "./services/useServices"

export type AppProps = { rootStore: RootStore; services: Services }

export function AppProviders({
  rootStore,
  services,
  children,
}: AppProps & { children: ReactNode }): ReactNode {
  return (
    <ServicesContext value={services}>
      <RootStoreContext value={rootStore}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </I18nextProvider>
      </RootStoreContext>
    </ServicesContext>
  )
}
