import { z } from "zod"

import { NOTIFICATION_MODES } from "@core/widgets/notifications"

export const WIDGET_SCHEMAS = {
  widgets: z.object({
    isStatusLineEnabled: z.boolean(),
    isTorchEnabled: z.boolean(),
    isMusicEnabled: z.boolean(),
    notificationMode: z.enum(NOTIFICATION_MODES),
  }),
}
