import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, Screen } from "@/components/base"
import { LinkRow } from "@/components/settings"
import { SectionedList } from "@/components/settings/SectionedList"
import type { ScreenProps } from "@/navigators/routes"

import { LIBRARIES, type Library } from "./libraries"

export function LicensesScreen({ navigation }: ScreenProps<"Licenses">): ReactNode {
  const { t } = useTranslation()

  function renderLibrary(library: Library): ReactNode {
    return (
      <LinkRow
        label={library.name}
        description={library.license}
        onPress={() =>
          navigation.navigate("LicenseText", { libraryIndex: LIBRARIES.indexOf(library) })
        }
      />
    )
  }

  return (
    <Screen header={<Header title={t("licenses.title")} />} isScrollable={false}>
      <SectionedList
        items={LIBRARIES}
        getKey={(library) => library.name}
        isSameSection={(library, neighbor) => library.category === neighbor.category}
        getSectionTitle={(library) => t(`licenses.category.${library.category}`)}
        renderRow={renderLibrary}
        footnote={t("licenses.footnote")}
      />
    </Screen>
  )
}
