export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 } as const;

export const radii = { field: 8, control: 12, card: 20, pill: 999 } as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.08)',
  overlay: '0 8px 24px rgba(15, 23, 42, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;
