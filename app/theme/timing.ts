export const durationsMs = { transition: 160, unlock: 240, shake: 300, flourish: 1400 } as const
