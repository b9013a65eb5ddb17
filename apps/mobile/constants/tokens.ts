const sameInBoth = {
  brand: '#0a7ea4',
  good: '#15803d',
  warning: '#b45309',
  bad: '#dc2626',
  neutral: '#475569',
  onFill: '#ffffff',
  onFillTint: '#ffffff33',
  unsent: '#f59e0b',
  lockPage: '#0f172a',
  lockKey: '#1e293b',
  lockInk: '#f8fafc',
  lockMuted: '#94a3b8',
  lockAccent: '#0e9dc8',
  lockBad: '#f87171',
};

const light = {
  ...sameInBoth,
  page: '#f8fafc',
  card: '#ffffff',
  quiet: '#f1f5f9',
  line: '#e2e8f0',
  fieldLine: '#cbd5e1',
  ink: '#0f172a',
  muted: '#64748b',
  brandInk: '#087091',
  brandTint: '#e0f4fb',
  goodInk: '#15803d',
  goodTint: '#dcfce7',
  warningInk: '#b45309',
  warningTint: '#fef3c7',
  badInk: '#b91c1c',
  badTint: '#fee2e2',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  ...sameInBoth,
  page: '#09090b',
  card: '#18181b',
  quiet: '#27272a',
  line: '#27272a',
  fieldLine: '#3f3f46',
  ink: '#f8fafc',
  muted: '#94a3b8',
  brandInk: '#0e9dc8',
  brandTint: '#08222c',
  goodInk: '#4ade80',
  goodTint: '#0f2a1a',
  warningInk: '#fbbf24',
  warningTint: '#33240a',
  badInk: '#f87171',
  badTint: '#341415',
};

export const PALETTES = { light, dark };

/** Each has a contrast of 3:1 or more on both cards. */
export const SERIES_COLOURS = ['#0a7ea4', '#d55e00', '#009e73', '#8b5cf6', '#b8860b', '#db2777'] as const;
