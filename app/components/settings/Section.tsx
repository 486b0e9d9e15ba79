import { Children, Fragment, isValidElement, type ReactNode } from "react"
import { View } from "react-native"

import { createThemedStyles, radius, spacing } from "@/theme"

import { Text } from "../base"

type SectionProps = { title?: string; note?: string; children: ReactNode }

/** A card of rows with dividers between them. */
export function Section({ title, note, children }: SectionProps): ReactNode {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {note !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {note}
        </Text>
      )}
    </View>
  )
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  const styles = useStyles()
  return (
    <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
      {title}
    </Text>
  )
}

export function Divider(): ReactNode {
  const styles = useStyles()
  return <View style={styles.divider} />
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.xs },
  label: { marginHorizontal: spacing.xxs },
  card: { overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.card },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.divider },
}))
