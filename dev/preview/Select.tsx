import type { ReactNode } from "react"

type SelectProps<Option extends string | number> = {
  label: string
  options: readonly Option[]
  value: Option
  onChange: (value: Option) => void
}

export function Select<Option extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Option>): ReactNode {
  return (
    <label className="fault">
      {label}
      <select value={value} onChange={({ target }) => onChange(options[target.selectedIndex])}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}
