const light = {
  scheme: 'light' as 'light' | 'dark',
  base: '#F0F2F5',
  gradient: ['#F8FAFC', '#E2E8F0', '#CBD5E1'] as readonly [string, string, string],
  glow: '#D8E8F04D',
  card: '#FFFFFF80',
  cardBorder: '#FFFFFF99',
  field: '#FFFFFFB3',
  /** Dialogs, toasts and the tab bar, which lie over other content. */
  solid: '#FFFFFF',
  scrim: '#00000073',
  shadow: '#00000029',
  rule: '#0F172A1F',
  outline: '#6B7A90',
  skeleton: '#00000014',
  text: '#0F172A',
  muted: '#505D70',
  primary: '#1450D5',
  success: '#09694A',
  warning: '#805205',
  error: '#B81010',
  /** Bars that stand side by side, too many for the colours of text. */
  bar: '#5B84E0',
  warningBar: '#B87408',
  primaryFill: '#1450D5',
  onFill: '#FFFFFF',
};

export type Palette = typeof light;
export type Tone = 'text' | 'muted' | 'primary' | 'success' | 'warning' | 'error' | 'onFill';

const dark: Palette = {
  scheme: 'dark',
  base: '#111111',
  gradient: ['#111111', '#1A1A1A', '#222222'],
  glow: '#2D1B4E80',
  card: '#FFFFFF14',
  cardBorder: '#FFFFFF0A',
  field: '#00000033',
  solid: '#1C1C1E',
  scrim: '#000000BF',
  shadow: '#00000066',
  rule: '#FFFFFF1F',
  outline: '#8A8A8E',
  skeleton: '#FFFFFF1A',
  text: '#FFFFFF',
  muted: '#B0B0B0',
  primary: '#76A8F9',
  success: '#32D74B',
  warning: '#FF9F0A',
  error: '#FF8179',
  bar: '#5B8AD6',
  warningBar: '#FF9F0A',
  primaryFill: '#1E6FF5',
  onFill: '#FFFFFF',
};

export const PALETTES = { light, dark };

/** 8% of a colour: any more and text in that colour loses its contrast. */
export const tint = (color: string): string => `${color}14`;
