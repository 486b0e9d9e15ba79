import { StyleSheet } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Icon, Spinner, Text } from "../base"
import { Row, type RowLabelProps } from "./Row"

type LinkRowProps = RowLabelProps & { value?: string; isBusy?: boolean; onPress: () => void }

export function LinkRow({ value, isBusy, ...rowProps }: LinkRowProps): ReactNode {
  const isTextLarge = useIsTextLarge()
  const description = rowProps.description ?? (isTextLarge ? value : undefined)
  return (
    <Row {...rowProps} description={description} aria-busy={isBusy}>
      {value !== undefined && !isTextLarge && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {isBusy ? <Spinner /> : <Icon name="caretRight" size={18} color="textSecondary" />}
    </Row>
  )
}

const styles = StyleSheet.create({
  value: { maxWidth: "38%", marginHorizontal: -spacing.xxs },
})
