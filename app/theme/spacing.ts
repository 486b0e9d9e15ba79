export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 } as const

export const radius = { button: 8, card: 12, hero: 16, sheet: 20, round: 999 } as const

export const sizes = { touchTarget: 48, row: 56, maxSheetWidth: 520, maxContentWidth: 740 } as const
