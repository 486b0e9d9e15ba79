import type { ReactNode } from "react"

import { Icon, Spinner } from "../base"
import { Row, type RowLabelProps } from "./Row"

type LinkRowProps = RowLabelProps & { value?: string; isBusy?: boolean; onPress: () => void }

export function LinkRow({ isBusy, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Row {...rowProps} aria-busy={isBusy}>
      {isBusy ? <Spinner /> : <Icon name="caretRight" size={18} color="textSecondary" />}
    </Row>
  )
}
