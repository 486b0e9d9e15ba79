import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { Badge, type BadgeProps, type IconName, Spinner, Text } from "@/components/base"
import { Row } from "@/components/settings"
import { spacing } from "@/theme"

export type Status = {
  /** Absent while the status is loading. */
  badge?: BadgeProps
  message?: string
  action?: ReactNode
}

type StatusRowProps = Status & { icon: IconName; label: string }

export function StatusRow({ icon, label, badge, message, action }: StatusRowProps): ReactNode {
  return (
    <View>
      <View accessible accessibilityLiveRegion="polite">
        <Row icon={icon} label={label} accessory={badge ? <Badge {...badge} /> : <Spinner />} />
      </View>
      {message !== undefined && (
        <View style={styles.details}>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
          {action}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
})
