import type { Services } from "@/services/Services"

import type { Persistence } from "./persistence/Persistence"

/** What every store receives. A store's factory names any further dependencies. */
export type Environment = Services & { persistence: Persistence }
