import { type ReactNode, useEffect } from "react"
import { Keyboard, ScrollView, StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, EmptyState, SearchField } from "@/components/base"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"

import { PhotoGrid } from "./PhotoGrid"
import { TopicSuggestions } from "./TopicSuggestions"

export const UnsplashSection = observer(function UnsplashSection() {
  const { t } = useTranslation()
  const { wallpaperSearchStore } = useRootStore().appearance
  const { network } = useServices()
  const { input, query, photos, isLoading, isOffline, refreshConnection } = wallpaperSearchStore
  const failure = isOffline ? "offline" : wallpaperSearchStore.failure
  const hasGrid = !isOffline && (photos.length > 0 || (isLoading && query !== ""))

  useEffect(() => {
    void refreshConnection()
    return network.addReconnectListener(refreshConnection)
  }, [network, refreshConnection])

  function submitQuery(nextQuery: string): void {
    Keyboard.dismiss()
    void wallpaperSearchStore.searchPhotos(nextQuery)
  }

  function renderPlaceholder(): ReactNode {
    if (failure !== null) {
      return (
        <EmptyState
          illustration={{ icon: "wifiSlash" }}
          title={t("unsplash.offline")}
          message={failure === "offline" ? undefined : t(`unsplash.cause.${failure}`)}
          action={
            <Button variant="outlined" label={t("common.tryAgain")} onPress={refreshConnection} />
          }
        />
      )
    }
    if (query === "") return <TopicSuggestions onSelect={submitQuery} />
    return (
      <EmptyState
        illustration={{ icon: "magnifyingGlass" }}
        title={t("unsplash.noResultsTitle")}
        message={t("unsplash.noResultsMessage")}
        action={
          <Button
            variant="outlined"
            label={t("unsplash.showTopics")}
            onPress={() => submitQuery("")}
          />
        }
      />
    )
  }

  return (
    <>
      <SearchField
        label={t("unsplash.search")}
        value={input}
        onChangeText={wallpaperSearchStore.setInput}
        onSearch={submitQuery}
      />
      {hasGrid ? (
        <PhotoGrid />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScrollView>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: spacing.sm },
})
