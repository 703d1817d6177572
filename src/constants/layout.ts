export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 10, row: 12, card: 16, sheet: 20, chip: 20 } as const;

export const size = {
  /** The smallest thing that can be tapped. */
  target: 48,
  button: 52,
  stopButton: 88,
  logButton: 156,
  pressureStrip: 64,
  /** The app is a column this wide on a wide screen. */
  column: 480,
} as const;

export const iconSize = { small: 16, medium: 20, large: 24, huge: 44 } as const;
