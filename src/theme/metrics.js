export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 12, card: 16, hero: 20, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, input: 48, button: 52, tile: 40 };
