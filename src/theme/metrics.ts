export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 10, button: 12, card: 16, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, field: 50, button: 54, roundButton: 56 } as const;
