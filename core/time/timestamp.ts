import { z } from "zod"

const MAX_DATE_MS = 8.64e15

/** Epoch milliseconds within the range of Date. */
export const TimestampSchema = z.int().min(0).max(MAX_DATE_MS)
