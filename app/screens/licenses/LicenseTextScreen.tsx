import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Header, Screen, Text } from "@/components/base"
import { Row, Section } from "@/components/settings"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"

import { getLicenseParagraphs, LIBRARIES } from "./libraries"

export function LicenseTextScreen({ route }: ScreenProps<"LicenseText">): ReactNode {
  const { t } = useTranslation()
  const library = LIBRARIES[route.params.libraryIndex]

  return (
    <Screen header={<Header title={t("licenses.textTitle")} />}>
      <Section>
        <Row icon="fileText" label={library.name} description={library.license} />
        <View style={styles.paragraphs}>
          {getLicenseParagraphs(library).map((paragraph, index) => (
            <Text key={index} variant="secondary" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm, padding: spacing.md },
})
