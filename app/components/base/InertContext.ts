import { createContext } from "react"

/** Under true, controls keep their look but take neither touches nor focus, as in a preview. */
export const InertContext = createContext(false)
