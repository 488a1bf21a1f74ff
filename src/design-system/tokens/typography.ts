import type { TextStyle } from 'react-native';

export const typography = {
  figure: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '800',
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  wordmark: {
    fontSize: 28,
    lineHeight: 36,
    fontWeight: '900',
    letterSpacing: -0.4,
  },
  heading: { fontSize: 19, lineHeight: 26, fontWeight: '800' },
  amount: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  screenTitle: { fontSize: 17, lineHeight: 22, fontWeight: '800' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  title: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  strong: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** For labels in a row of fixed shares, such as tabs, which cannot wrap. */
export const TIGHT_FONT_SCALE = 1.1;
