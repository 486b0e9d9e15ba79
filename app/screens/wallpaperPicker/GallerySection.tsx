import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Grid, Icon, Spinner, Touchable } from "@/components/base"
import { BundledWallpaper } from "@/components/wallpaper/BundledWallpaper"
import { BUNDLED_WALLPAPER_NAMES } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { useColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { LastPhotoTile } from "./LastPhotoTile"
import { TileCaption } from "./TileCaption"
import { usePhotoImport } from "./usePhotoImport"
import { TILE_SIZE, WallpaperTile } from "./WallpaperTile"

export const GallerySection = observer(function GallerySection() {
  const { t } = useTranslation()
  const { photoImportStore, wallpaperStore } = useRootStore().appearance
  const { chooseGalleryPhoto } = usePhotoImport()
  const colors = useColors()
  const { isLandscape, hasNarrowPanes } = useContentSize()
  const portraitColumnCount = useIsTextLarge() ? 2 : 3
  const landscapeColumnCount = portraitColumnCount + (hasNarrowPanes ? 2 : 3)
  const { lastPhoto, source } = wallpaperStore
  const isImporting = photoImportStore.activeImport?.photoId === null

  return (
    <Grid columnCount={isLandscape ? landscapeColumnCount : portraitColumnCount}>
      <Touchable aria-busy={isImporting} onPress={chooseGalleryPhoto}>
        <WallpaperTile color={colors.primaryTint}>
          {isImporting ? (
            <Spinner />
          ) : (
            <Icon name="images" size={36} color="primary" weight="duotone" />
          )}
        </WallpaperTile>
        <TileCaption text={t("wallpaper.choosePhoto")} />
      </Touchable>
      {lastPhoto && <LastPhotoTile photo={lastPhoto} />}
      {BUNDLED_WALLPAPER_NAMES.map((name) => {
        const isSelected = source.kind === "bundled" && source.name === name
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => wallpaperStore.selectBundledWallpaper(name)}
          >
            <WallpaperTile isSelected={isSelected}>
              <BundledWallpaper name={name} size={TILE_SIZE} />
            </WallpaperTile>
            <TileCaption text={t(`wallpaper.bundled.${name}`)} />
          </Touchable>
        )
      })}
    </Grid>
  )
})
