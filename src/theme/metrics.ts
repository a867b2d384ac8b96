export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  tag: 8,
  tile: 12,
  control: 16,
  option: 20,
  card: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52, tabBar: 60, icon: 22, smallIcon: 18 } as const;

export const durations = { press: 160, transition: 220, ringFill: 700 } as const;
