import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button, Header, Illustration, Screen, Text } from "@/components/base"
import type { HelpTopic } from "@/config/helpTopics"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { TOPIC_ICONS } from "./topicIcons"

const ILLUSTRATION_SIZE = 96

type TopicLayoutProps = {
  topic: HelpTopic
  /** The label of the button that opens the screen where the problem is fixed. */
  actionLabel: string
  onAction: () => void
  children: ReactNode
}

export function TopicLayout({
  topic,
  actionLabel,
  onAction,
  children,
}: TopicLayoutProps): ReactNode {
  const { t } = useTranslation()
  const { isTall } = useContentSize()
  const isTextLarge = useIsTextLarge()

  const introduction = (
    <View style={styles.introduction}>
      {isTall && !isTextLarge && (
        <Illustration icon={TOPIC_ICONS[topic]} size={ILLUSTRATION_SIZE} />
      )}
      <Text role="heading" variant="headline" isCentered>
        {t(`help.${topic}.title`)}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t(`help.${topic}.summary`)}
      </Text>
    </View>
  )

  return (
    <Screen
      header={<Header title={t("help.title")} />}
      leading={introduction}
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
})
