import { i18n } from "@/i18n"
import { unsplash } from "@/i18n/en/appearance"

type Topic = keyof typeof unsplash.topic

/** Unsplash searches in English. Returns the English name of the topic `query`, or else `query`. */
export function translateTopic(query: string): string {
  const topics = Object.keys(unsplash.topic) as Topic[]
  const topic = topics.find((name) => i18n.t(`unsplash.topic.${name}`) === query)
  return topic ? unsplash.topic[topic] : query
}
