import type { ColourName } from '@/constants/tokens';

export type Tone = 'neutral' | 'brand' | 'good' | 'warning' | 'bad';

/** A tinted ground with the text and icon colour that read on it. */
export const TINTS: Record<Tone, { ground: string; text: string; icon: ColourName }> = {
  neutral: { ground: 'bg-quiet', text: 'text-ink', icon: 'ink' },
  brand: { ground: 'bg-brand-tint', text: 'text-brand-ink', icon: 'brandInk' },
  good: { ground: 'bg-good-tint', text: 'text-good-ink', icon: 'goodInk' },
  warning: { ground: 'bg-warning-tint', text: 'text-warning-ink', icon: 'warningInk' },
  bad: { ground: 'bg-bad-tint', text: 'text-bad-ink', icon: 'badInk' },
};

/** Solid grounds, for white text. */
export const FILLS: Record<Tone, string> = {
  neutral: 'bg-neutral',
  brand: 'bg-brand',
  good: 'bg-good',
  warning: 'bg-warning',
  bad: 'bg-bad',
};
