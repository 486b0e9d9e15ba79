import { StyleSheet, View } from "react-native"
import { FlashList } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner, Grid, GRID_CELL_PADDING, Icon, Spinner, Text } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { PhotoCell } from "./PhotoCell"
import { WallpaperTile } from "./WallpaperTile"

const PLACEHOLDER_COUNT = 8

export const PhotoGrid = observer(function PhotoGrid() {
  const { t } = useTranslation()
  const { photos, hasNextPage, failure, loadNextPage, retryPage } =
    useRootStore().appearance.wallpaperSearchStore
  const columnCount = useContentSize().isLandscape ? 5 : 2

  function renderFooter(): ReactNode {
    if (failure !== null) {
      return (
        <Banner
          tone="warning"
          icon="wifiSlash"
          title={t("unsplash.offline")}
          message={t(failure === "offline" ? "unsplash.pageFailed" : `unsplash.cause.${failure}`)}
          actions={[{ label: t("common.tryAgain"), onPress: () => retryPage() }]}
        />
      )
    }
    if (hasNextPage) return <Spinner />
    return (
      <Text variant="secondary" color="textSecondary" isCentered>
        {t("unsplash.lastPage")}
      </Text>
    )
  }

  if (photos.length === 0) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        style={styles.placeholders}
      >
        <Grid columnCount={columnCount}>
          {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
            <WallpaperTile key={index}>
              <Icon name="image" size={32} color="track" weight="fill" />
            </WallpaperTile>
          ))}
        </Grid>
      </View>
    )
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={photos}
        numColumns={columnCount}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PhotoCell photo={item} />
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  placeholders: { flex: 1, overflow: "hidden", marginBottom: -spacing.md },
  list: { flex: 1, marginHorizontal: -GRID_CELL_PADDING, marginBottom: -spacing.md },
  cell: { paddingHorizontal: GRID_CELL_PADDING },
  footer: {
    paddingHorizontal: GRID_CELL_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
})
