import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#141414',
  surface: '#1c1c1e',
  raised: '#28282b',
  brand: '#e31b1b',
  brandShade: '#b91c1c',
  brandTint: 'rgba(227,27,27,0.15)',

  text: '#ffffff',
  secondary: '#9ca3af',
  muted: '#9199a6',
  /** The red for text and icons: the brand red itself is too dark to read on charcoal. */
  accent: '#f87171',

  success: '#4ade80',
  error: '#f87171',
  warning: '#fbbf24',
  info: '#60a5fa',
  violet: '#b9a2fc',
  orange: '#fb923c',
  emerald: '#34d399',
  cyan: '#22d3ee',
  slate: '#a3b1c4',

  input: 'rgba(255,255,255,0.08)',
  outline: 'rgba(255,255,255,0.4)',
  border: 'rgba(255,255,255,0.1)',
  divider: 'rgba(255,255,255,0.06)',
  hover: 'rgba(255,255,255,0.05)',
  backdrop: 'rgba(0,0,0,0.6)',
  litEdge: 'rgba(255,255,255,0.22)',
  shadedEdge: 'rgba(0,0,0,0.4)',
  /** Signatures and QR codes are dark on light, as they are printed. */
  paper: '#ffffff',
  ink: '#111111',
} as const;

export type ColorName = keyof typeof colors;

/** The colours that carry a meaning, and read well as text on their own tint. */
export type Tone = Extract<
  ColorName,
  | 'accent'
  | 'success'
  | 'error'
  | 'warning'
  | 'info'
  | 'violet'
  | 'orange'
  | 'emerald'
  | 'cyan'
  | 'slate'
>;

export function tint(tone: Tone, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${colors[tone]}${alpha.padStart(2, '0')}`;
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  field: 46,
  button: 52,
  /** From this window width the app is laid out for a desk. */
  desk: 768,
  narrowPage: 760,
  widePage: 1280,
  drawer: 420,
  /** Room at the end of a phone's page for the tab bar and the action button. */
  scrollFooter: 160,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(0,0,0,0.3)',
  raised: '0 6px 14px rgba(0,0,0,0.5)',
  floating: '0 4px 20px rgba(0,0,0,0.35)',
  glow: '0 0 8px rgba(227,27,27,0.8)',
} as const;

const mono = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "Liberation Mono", monospace',
});

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: mono, fontSize: 14, lineHeight: 20 },
  monoLabel: {
    fontFamily: mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  /** A machine's serial number. */
  plate: { fontFamily: mono, fontSize: 15, lineHeight: 22, fontWeight: '800', letterSpacing: 1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
