import { z } from "zod"

import { addReferralParameters, UNSPLASH_HOME_URL } from "./unsplashLinks"
import type { SearchResult, WallpaperPhoto } from "./WallpaperSearch"

const HttpUrlSchema = z.string().regex(/^https?:\/\/\S+$/)
const PixelCountSchema = z.int().positive().nullable().catch(null)

/** Requires only `id`, `urls.regular` and `user.name`. Any other field is null when invalid. */
const PhotoSchema = z.object({
  id: z.string(),
  width: PixelCountSchema,
  height: PixelCountSchema,
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable()
    .catch(null),
  urls: z.object({ regular: HttpUrlSchema, small: HttpUrlSchema.nullable().catch(null) }),
  links: z.object({ download_location: HttpUrlSchema }).nullable().catch(null),
  user: z.object({
    name: z.string(),
    links: z.object({ html: HttpUrlSchema }).nullable().catch(null),
  }),
})

const SearchBodySchema = z.object({
  results: z.array(PhotoSchema.nullable().catch(null)),
  total_pages: z.number(),
})

/** Parses the body of /search/photos. Invalid records are skipped, unless every record is invalid. */
export function parseSearchBody(body: unknown): SearchResult {
  const { data } = SearchBodySchema.safeParse(body)
  if (!data) return { kind: "badResponse" }

  const photos = data.results.filter((record) => record !== null).map(convertRecord)
  if (data.results.length > 0 && photos.length === 0) return { kind: "badResponse" }
  return { kind: "ok", photos, pageCount: data.total_pages }
}

function convertRecord(record: z.infer<typeof PhotoSchema>): WallpaperPhoto {
  const { id, width, height, color, urls, links, user } = record
  return {
    id,
    thumbnailUrl: urls.small ?? urls.regular,
    imageUrl: urls.regular,
    size: width && height ? { width, height } : null,
    color,
    photographerName: user.name,
    photographerUrl: user.links ? addReferralParameters(user.links.html) : UNSPLASH_HOME_URL,
    downloadLocation: links?.download_location ?? null,
  }
}
