import { View } from "react-native"
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import type { ReactElement, ReactNode } from "react"

import { createThemedStyles, radius, spacing } from "@/theme"

import { Text } from "../base"
import { Divider, SectionTitle } from "./Section"

type SectionedListProps<Item> = {
  items: readonly Item[]
  getKey: (item: Item) => string
  isSameSection: (item: Item, neighbor: Item) => boolean
  getSectionTitle: (firstItem: Item) => string
  renderRow: (item: Item) => ReactNode
  footnote: string
}

/**
 * A virtualized list that looks like consecutive Sections, for a Screen that is not scrollable.
 * Each row finds the section boundaries from its neighbors, so `items` needs no grouping pass.
 */
export function SectionedList<Item>({
  items,
  getKey,
  isSameSection,
  getSectionTitle,
  renderRow,
  footnote,
}: SectionedListProps<Item>): ReactNode {
  const styles = useStyles()

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const isFirst = index === 0 || !isSameSection(item, items[index - 1])
    const isLast = index === items.length - 1 || !isSameSection(item, items[index + 1])
    return (
      <View style={styles.item}>
        {isFirst && <SectionTitle title={getSectionTitle(item)} />}
        <View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    )
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Text variant="secondary" color="textSecondary" isCentered style={styles.footnote}>
            {footnote}
          </Text>
        }
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, marginHorizontal: -spacing.md, marginBottom: -spacing.md },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  item: { gap: spacing.xs },
  card: { overflow: "hidden", backgroundColor: colors.card },
  firstCard: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCard: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  footnote: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}))
