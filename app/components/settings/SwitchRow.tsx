import type { ReactNode } from "react"

import { SwitchIndicator } from "../base"
import { Row, type RowLabelProps } from "./Row"

type SwitchRowProps = RowLabelProps & { value: boolean; onChange: (value: boolean) => void }

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactNode {
  return (
    <Row {...labelProps} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <SwitchIndicator isOn={value} />
    </Row>
  )
}
